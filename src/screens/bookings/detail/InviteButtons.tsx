import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import type {InviteResponse} from '../../../hooks/bookings/useInviteResponse';

interface InviteButtonsProps {
  response: InviteResponse;
}

export function InviteButtons({response}: InviteButtonsProps) {
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Decline"
        accessibilityLabel="Decline invite"
        isDisabled={!response.isReady || response.isAccepting}
        onPress={response.promptDecline}
      />
      <Button
        label="Accept"
        accessibilityLabel="Accept invite"
        isDisabled={!response.isReady}
        isLoading={response.isAccepting}
        onPress={response.acceptInvite}
      />
    </ButtonRow>
  );
}
