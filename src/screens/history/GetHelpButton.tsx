import {Button} from '../../components/controls/Button';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {NewTicketParams} from '../../routes/routeParams';
import {ScreenName} from '../../routes/screenName';

/** Opens New ticket with the ride or the booking attached. */
export function GetHelpButton(params: NewTicketParams) {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="link"
      label={
        params.rideId ? 'Get help with this ride' : 'Get help with this booking'
      }
      onPress={() => navigation.navigate(ScreenName.NewTicket, params)}
    />
  );
}
