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
  const {t} = locale;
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
      title={t('account.deletion.title')}
      footer={
        <>
          {hasUnfinishedRide && (
            <Banner
              tone="warning"
              message={t('account.deletion.unfinishedRide')}
            />
          )}
          <Button
            variant="destructive"
            label={t('account.deletion.submit')}
            isDisabled={hasUnfinishedRide}
            onPress={() => deletion.openDialog(id)}
          />
        </>
      }>
      {walletBalanceCents > 0 && (
        <Banner
          tone="warning"
          message={t('account.deletion.walletLoss', {
            amount: formatCents(walletBalanceCents),
          })}
        />
      )}
      <LegalSections
        introduction={t('account.deletion.introduction')}
        sections={getLegalDocument(locale, 'deletion').sections}
      />
      <Dialog
        {...deletion.dialogProps}
        isDestructive
        title={t('account.deletion.dialog.title')}
        message={t('account.deletion.dialog.message', {email})}
        confirmLabel={t('account.deletion.dialog.confirm')}
        cancelLabel={t('account.deletion.dialog.cancel')}
      />
    </Screen>
  );
}
