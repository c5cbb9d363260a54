import {formatBikeName} from '../../../../domain/localization/format';
import type {Ride} from '../../../../domain/schemas/ride';
import {Button} from '../../../components/controls/Button';
import {Confirmation} from '../../../components/feedback/Confirmation';
import {Screen} from '../../../components/layout/Screen';
import {useLocale} from '../../../components/useLocale';
import {describeRideEnd} from '../../../constants/rideEndMessages';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';
import {SyncBanners} from './SyncBanners';

interface EndedRideViewProps {
  ride: Ride;
}

export function EndedRideView({ride}: EndedRideViewProps) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const footer =
    ride.state === 'ended' ? (
      <Button
        label={t('ride.ended.viewReceipt')}
        onPress={() =>
          navigation.replace(ScreenName.Receipt, {receiptId: ride.id})
        }
      />
    ) : (
      <Button label={t('common.action.done')} onPress={navigation.goBack} />
    );

  return (
    <Screen
      title={formatBikeName(locale, ride.bikeType, ride.bikeCode)}
      footer={footer}>
      <SyncBanners />
      <Confirmation
        title={t('ride.ended.title')}
        message={
          ride.endReason
            ? describeRideEnd(locale, ride.endReason).message
            : undefined
        }
      />
    </Screen>
  );
}
