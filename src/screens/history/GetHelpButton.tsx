import {Button} from '../../components/controls/Button';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';

interface GetHelpButtonProps {
  /** Null for a booking. */
  rideId: string | null;
}

export function GetHelpButton({rideId}: GetHelpButtonProps) {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="link"
      label={`Get help with this ${rideId ? 'ride' : 'booking'}`}
      onPress={() =>
        navigation.navigate(ScreenName.NewTicket, rideId ? {rideId} : undefined)
      }
    />
  );
}
