import {formatPaymentMethod} from '../../../domain/billing/paymentMethod';
import type {PaymentMethod} from '../../../domain/schemas/payment';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {Dialog} from '../../components/feedback/Dialog';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {showFailureToast} from '../../hooks/failureMessages';
import {useAppSelector} from '../../hooks/useStore';
import {useCallableSubmit} from '../../hooks/useSubmit';
import {useSubmitDialog} from '../../hooks/useSubmitDialog';
import {usePaymentMethods} from '../../hooks/wallet/usePaymentMethods';
import {selectHasUnfinishedRide} from '../../redux/features/ride/selectors';
import {AddPaymentMethodButton} from './AddPaymentMethodButton';
import {PaymentMethodRow} from './PaymentMethodRow';
import {ProcessorNote} from './ProcessorNote';

export function PaymentMethodsScreen() {
  const locale = useLocale();
  const {t} = locale;
  const {
    value: methods = [],
    defaultMethod,
    status,
    retry,
  } = usePaymentMethods();
  const hasMethods = methods.length > 0;
  const hasUnfinishedRide = useAppSelector(selectHasUnfinishedRide);
  const choice = useCallableSubmit('setDefaultPaymentMethod', {
    onFailure: failure => showFailureToast(locale, failure),
  });
  const defaultId = choice.pendingDraft?.paymentMethodId ?? defaultMethod?.id;
  const {target, openDialog, dialogProps} = useSubmitDialog(
    ({id}: PaymentMethod & {isLast: boolean}, callServer) =>
      callServer('removePaymentMethod', {paymentMethodId: id}),
    {
      onFailure({reason}) {
        // A retry after a lost reply finds the method removed already.
        if (reason === 'payment_method_not_found') {
          dialogProps.onCancel();
        }
      },
    },
  );
  const consequence = target?.isLast
    ? t('wallet.paymentMethods.removal.lastMethodMessage')
    : t('wallet.paymentMethods.removal.message');

  function chooseDefaultMethod(paymentMethodId: string) {
    // After an unknown outcome, only a new submit stops the retries of the previous choice.
    if (paymentMethodId !== defaultId || choice.isOutcomeUnknown) {
      choice.submit({paymentMethodId});
    }
  }

  return (
    <Screen
      title={t('wallet.paymentMethods.title')}
      footer={<AddPaymentMethodButton />}>
      <AsyncContent status={status} hasContent={hasMethods} onRetry={retry}>
        {hasMethods ? (
          <Text color="textSecondary">
            {t('wallet.paymentMethods.introduction')}
          </Text>
        ) : (
          <EmptyState
            illustration="wallet"
            title={t('wallet.paymentMethods.empty.title')}
            message={t('wallet.paymentMethods.empty.message')}
          />
        )}
        {methods.map(method => (
          <PaymentMethodRow
            key={method.id}
            method={method}
            isDefault={method.id === defaultId}
            onChoose={() => chooseDefaultMethod(method.id)}
            onRemove={() =>
              openDialog({...method, isLast: methods.length === 1})
            }
          />
        ))}
      </AsyncContent>
      <ProcessorNote />
      {/* Checked here too, because the server cannot see events that are queued on the phone. */}
      {hasUnfinishedRide && target?.isLast ? (
        <Dialog
          {...dialogProps}
          title={t('wallet.paymentMethods.unfinishedRide.title')}
          message={t('wallet.paymentMethods.unfinishedRide.message')}
          confirmLabel={t('wallet.paymentMethods.unfinishedRide.confirm')}
          cancelLabel={null}
          onConfirm={dialogProps.onCancel}
        />
      ) : (
        <Dialog
          {...dialogProps}
          isDestructive
          title={t('wallet.paymentMethods.removal.title')}
          message={target && `${formatPaymentMethod(target)}\n${consequence}`}
          confirmLabel={t('common.action.remove')}
        />
      )}
    </Screen>
  );
}
