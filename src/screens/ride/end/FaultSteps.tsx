import Wrench from 'lucide-react-native/icons/wrench';
import {useState} from 'react';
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
  if (!isInWaiverPeriod) {
    return null;
  }
  return ride.faultWaiver === null ? (
    <ListRow
      icon={Wrench}
      iconColor="textSecondary"
      title="No free returns left today"
      subtitle="If this bike is faulty too, tell us in your feedback."
    />
  ) : (
    <ListRow
      icon={Wrench}
      title="Something’s wrong with this bike"
      subtitle="End here and pay nothing"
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
  const [category, setCategory] = useState(ride.faultCategory);

  return (
    <Screen
      title="End ride"
      footer={
        <EndRideButtons
          label="Lock and end for free"
          requiresPhoto={ride.requiresPhotos}
          capture={capture}
          onEnd={() => endRideWithFault(category ?? 'other')}
        />
      }
      onBack={declineWaiver}>
      <Banner
        tone="success"
        message={`Lock the bike here now and you pay nothing. We’ll tell ${ride.operator.name}.`}
      />
      <Text role="heading" variant="heading">
        What’s wrong?
      </Text>
      <ProblemCategoryChips
        isSelected={each => each === category}
        onPress={setCategory}
      />
      {ride.requiresPhotos && (
        <PhotoField label="Parked bike" capture={capture} />
      )}
    </Screen>
  );
}

export function FaultWaiverUnavailableStep({ride, declineWaiver}: EndRideFlow) {
  const {t} = useLocale();
  return (
    <Screen
      title="End ride"
      footer={
        <Button label={t('common.action.continue')} onPress={declineWaiver} />
      }
      onBack={declineWaiver}>
      <Banner
        tone="warning"
        title="Your ride hasn’t ended"
        message="It’s too late to end this ride for free. The usual price applies."
      />
      <RideSummaryCard ride={ride} />
    </Screen>
  );
}
