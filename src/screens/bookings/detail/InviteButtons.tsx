import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {useLocale} from '../../../components/useLocale';
import type {InviteResponse} from '../../../hooks/bookings/useInviteResponse';

interface InviteButtonsProps {
  response: InviteResponse;
}

export function InviteButtons({response}: InviteButtonsProps) {
  const {t} = useLocale();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('booking.invite.decline')}
        accessibilityLabel={t('booking.invite.declineInvite')}
        isDisabled={!response.isReady || response.isAccepting}
        onPress={response.promptDecline}
      />
      <Button
        label={t('booking.invite.accept')}
        accessibilityLabel={t('booking.invite.acceptInvite')}
        isDisabled={!response.isReady}
        isLoading={response.isAccepting}
        onPress={response.acceptInvite}
      />
    </ButtonRow>
  );
}
