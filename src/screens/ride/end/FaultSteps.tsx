import Wrench from 'lucide-react-native/icons/wrench';
import {useState} from 'react';
import {formatOperatorName} from '../../../../domain/localization/format';
import {Button} from '../../../components/controls/Button';
import {ListRow} from '../../../components/controls/ListRow';
import {Banner} from '../../../components/feedback/Banner';
import {PhotoField} from '../../../components/forms/PhotoField';
import {ProblemCategoryChips} from '../../../components/forms/ProblemCategoryChips';
import {Screen} from '../../../components/layout/Screen';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import type {EndRideFlow} from '../../../hooks/ride/useEndRide';
import {RideSummaryCard} from '../start/RideSummaryCard';
import {EndRideButtons} from './EndRideButtons';

export function FaultWaiverOffer({
  ride,
  isInWaiverPeriod,
  acceptWaiver,
}: EndRideFlow) {
  const {t} = useLocale();
  if (!isInWaiverPeriod) {
    return null;
  }
  return ride.faultWaiver === null ? (
    <ListRow
      icon={Wrench}
      iconColor="textSecondary"
      title={t('ride.fault.limitReached.title')}
      subtitle={t('ride.fault.limitReached.subtitle')}
    />
  ) : (
    <ListRow
      icon={Wrench}
      title={t('ride.fault.offer.title')}
      subtitle={t('ride.fault.offer.subtitle')}
      onPress={acceptWaiver}
    />
  );
}

export function FaultStep({
  ride,
  capture,
  endRideWithFault,
  declineWaiver,
}: EndRideFlow) {
  const locale = useLocale();
  const {t} = locale;
  const [category, setCategory] = useState(ride.faultCategory);

  return (
    <Screen
      title={t('ride.end.title')}
      footer={
        <EndRideButtons
          label={t('ride.fault.confirm')}
          requiresPhoto={ride.requiresPhotos}
          capture={capture}
          onEnd={() => endRideWithFault(category ?? 'other')}
        />
      }
      onBack={declineWaiver}>
      <Banner
        tone="success"
        message={t('ride.fault.message', {
          operator: formatOperatorName(locale, ride.operator),
        })}
      />
      <Text role="heading" variant="heading">
        {t('ride.fault.categoryHeading')}
      </Text>
      <ProblemCategoryChips
        isSelected={each => each === category}
        onPress={setCategory}
      />
      {ride.requiresPhotos && (
        <PhotoField label={t('ride.end.photo.label')} capture={capture} />
      )}
    </Screen>
  );
}

export function FaultWaiverUnavailableStep({ride, declineWaiver}: EndRideFlow) {
  const {t} = useLocale();
  return (
    <Screen
      title={t('ride.end.title')}
      footer={
        <Button label={t('common.action.continue')} onPress={declineWaiver} />
      }
      onBack={declineWaiver}>
      <Banner
        tone="warning"
        title={t('ride.fault.expired.title')}
        message={t('ride.fault.expired.message')}
      />
      <RideSummaryCard ride={ride} />
    </Screen>
  );
}
