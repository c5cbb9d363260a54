import {getLegalDocument} from '../../../domain/account/legalDocuments';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {Dialog} from '../../components/feedback/Dialog';
import {LegalSections} from '../../components/layout/LegalSections';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useSubmitDialog} from '../../hooks/useSubmitDialog';
import {useMoneyFormat, useUser} from '../../hooks/useUser';
import {markUserDeleted} from '../../redux/api/userApi';
import {selectHasUnfinishedRide} from '../../redux/features/ride/selectors';

export function DeleteAccountScreen() {
  const locale = useLocale();
  const {id, email, walletBalanceCents} = useUser();
  const formatCents = useMoneyFormat();
  const dispatch = useAppDispatch();
  const hasUnfinishedRide = useAppSelector(selectHasUnfinishedRide);
  const deletion = useSubmitDialog(
    (_userId: string, callServer) => callServer('deleteAccount', {}),
    {onSuccess: () => dispatch(markUserDeleted(id))},
  );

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
            onPress={() => deletion.openDialog(id)}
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
        sections={getLegalDocument(locale, 'deletion').sections}
      />
      <Dialog
        {...deletion.dialogProps}
        isDestructive
        title="Delete your account?"
        message={`The account for ${email} will be deleted for good.`}
        confirmLabel="Yes, delete it"
        cancelLabel="Keep my account"
      />
    </Screen>
  );
}
