import {DELETION_EFFECTS} from '../../../domain/account/accountDeletion';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {Dialog} from '../../components/feedback/Dialog';
import {LegalSections} from '../../components/layout/LegalSections';
import {Screen} from '../../components/layout/Screen';
import {useAccountDeletion} from '../../hooks/profile/useAccountDeletion';
import {useMoneyFormat, useUser} from '../../hooks/useUser';

export function DeleteAccountScreen() {
  const {email, walletBalanceCents} = useUser();
  const formatCents = useMoneyFormat();
  const deletion = useAccountDeletion();

  return (
    <Screen
      title="Delete account"
      footer={
        <>
          {deletion.refusalMessage && (
            <Banner tone="warning" message={deletion.refusalMessage} />
          )}
          <Button
            variant="destructive"
            label="Delete my account"
            isDisabled={deletion.refusalMessage !== null}
            onPress={deletion.openConfirmation}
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
        isVisible={deletion.isConfirming}
        isDestructive
        title="Delete your account?"
        message={`The account for ${email} will be deleted for good.`}
        confirmLabel="Yes, delete it"
        cancelLabel="Keep my account"
        error={deletion.errorMessage}
        onConfirm={deletion.deleteAccount}
        onCancel={deletion.closeConfirmation}
      />
    </Screen>
  );
}
