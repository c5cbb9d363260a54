import Clock from 'lucide-react-native/icons/clock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareParking from 'lucide-react-native/icons/square-parking';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {MenuRow} from '../../components/controls/MenuRow';
import {Sheet} from '../../components/layout/Sheet';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {NewTicketParams} from '../../routes/routeParams';
import {ScreenName} from '../../routes/screenName';

const RIDE_REASONS = [
  {icon: SquareParking, reason: 'parkingFee'},
  {icon: Clock, reason: 'wrongTime'},
  {icon: LockOpen, reason: 'endFailed'},
] as const;

/** Opens New ticket with the ride or the booking attached. For a ride, the rider first chooses its subject. */
export function GetHelpButton(params: NewTicketParams) {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openNewTicket(subject?: string) {
    setIsSheetVisible(false);
    navigation.navigate(ScreenName.NewTicket, {...params, subject});
  }

  if (!params.rideId) {
    return (
      <Button
        variant="link"
        label={t('history.help.booking')}
        onPress={() => openNewTicket()}
      />
    );
  }
  return (
    <>
      <Button
        variant="link"
        label={t('history.help.ride')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('history.help.title')}
        onClose={() => setIsSheetVisible(false)}>
        <View>
          {RIDE_REASONS.map(({icon, reason}) => (
            <MenuRow
              key={reason}
              icon={icon}
              label={t(`history.help.reason.${reason}`)}
              onPress={() => openNewTicket(t(`history.help.reason.${reason}`))}
            />
          ))}
          <MenuRow
            icon={MessageCircle}
            label={t('history.help.otherReason')}
            onPress={() => openNewTicket()}
          />
        </View>
      </Sheet>
    </>
  );
}
