import {Button} from '../../../components/controls/Button';
import {useInviteResponse} from '../../../hooks/bookings/useInviteResponse';

interface InviteButtonsProps {
  bookingId: string;
  hasAccepted: boolean;
}

export function InviteButtons({bookingId, hasAccepted}: InviteButtonsProps) {
  const {isReady, sendResponse} = useInviteResponse(bookingId);

  return (
    <>
      {!hasAccepted && (
        <Button
          label="Accept invite"
          isDisabled={!isReady}
          onPress={() => sendResponse('accepted')}
        />
      )}
      <Button
        variant={hasAccepted ? 'destructive' : 'secondary'}
        label="Decline invite"
        isDisabled={!isReady}
        onPress={() => sendResponse('declined')}
      />
    </>
  );
}
