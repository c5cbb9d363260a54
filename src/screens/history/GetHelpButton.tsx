import Clock from 'lucide-react-native/icons/clock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareParking from 'lucide-react-native/icons/square-parking';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {MenuRow} from '../../components/controls/MenuRow';
import {Sheet} from '../../components/layout/Sheet';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {NewTicketParams} from '../../routes/routeParams';
import {ScreenName} from '../../routes/screenName';

const RIDE_REASONS = [
  {icon: SquareParking, subject: 'Parking fee'},
  {icon: Clock, subject: 'Wrong time'},
  {icon: LockOpen, subject: 'Couldn’t end'},
];

/** Opens New ticket with the ride or the booking attached. For a ride, the rider first chooses its subject. */
export function GetHelpButton(params: NewTicketParams) {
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
        label="Get help with this booking"
        onPress={() => openNewTicket()}
      />
    );
  }
  return (
    <>
      <Button
        variant="link"
        label="Get help with this ride"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="What went wrong?"
        onClose={() => setIsSheetVisible(false)}>
        <View>
          {RIDE_REASONS.map(({icon, subject}) => (
            <MenuRow
              key={subject}
              icon={icon}
              label={subject}
              onPress={() => openNewTicket(subject)}
            />
          ))}
          <MenuRow
            icon={MessageCircle}
            label="Something else"
            onPress={() => openNewTicket()}
          />
        </View>
      </Sheet>
    </>
  );
}
