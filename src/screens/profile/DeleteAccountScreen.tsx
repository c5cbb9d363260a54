import {useState} from 'react';
import {DELETION_EFFECTS} from '../../../domain/account/accountDeletion';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {Dialog} from '../../components/feedback/Dialog';
import {LegalSections} from '../../components/layout/LegalSections';
import {Screen} from '../../components/layout/Screen';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useCallableSubmit} from '../../hooks/useSubmit';
import {useMoneyFormat, useUser} from '../../hooks/useUser';
import {markUserDeleted} from '../../redux/api/userApi';
import {selectHasUnfinishedRide} from '../../redux/features/ride/selectors';

export function DeleteAccountScreen() {
  const {id, email, walletBalanceCents} = useUser();
  const formatCents = useMoneyFormat();
  const dispatch = useAppDispatch();
  const hasUnfinishedRide = useAppSelector(selectHasUnfinishedRide);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useCallableSubmit('deleteAccount', {
    onSuccess: () => dispatch(markUserDeleted(id)),
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <>
          {hasUnfinishedRide && (
            <Banner
              tone="warning"
              message="You can delete your account once your ride has ended and this phone has been online to send it."
            />
          )}
          <Button
            variant="destructive"
            label="Delete my account"
            isDisabled={hasUnfinishedRide}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }>
      {walletBalanceCents > 0 && (
        <Banner
          tone="warning"
          message={`You’ll lose the ${formatCents(walletBalanceCents)} in your wallet.`}
        />
      )}
      <LegalSections
        introduction="This closes your account with every operator, and it can’t be undone."
        sections={DELETION_EFFECTS}
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        title="Delete your account?"
        message={`The account for ${email} will be deleted for good.`}
        confirmLabel="Yes, delete it"
        cancelLabel={deletion.isOutcomeUnknown ? 'Close' : 'Keep my account'}
        error={deletion.errorMessage}
        onConfirm={() => deletion.submit({})}
        onCancel={() => {
          deletion.reset();
          setIsConfirming(false);
        }}
      />
    </Screen>
  );
}
