import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {parseCardEntryToken} from '../../../domain/billing/paymentMethod';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Spinner} from '../../components/feedback/Spinner';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {getFailureMessage} from '../../hooks/failureMessages';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLoadStatus} from '../../hooks/useLoadStatus';
import {useServices} from '../../hooks/useServices';
import {useSavePaymentMethod} from '../../hooks/wallet/useSavePaymentMethod';
import {useCreateCardSessionQuery} from '../../redux/api/paymentMethodsApi';
import {convertToRequestFailure} from '../../redux/api/requestFailure';

export function AddCardScreen() {
  const locale = useLocale();
  const {t} = locale;
  const {CardEntryPage} = useServices();
  const navigation = useAppNavigation();
  const [requestId, setRequestId] = useState(() => createUuid());
  const {currentData: session, error} = useCreateCardSessionQuery({requestId});
  const {draft, ...save} = useSavePaymentMethod({screenCount: 2});
  const [hasPageFailed, setHasPageFailed] = useState(false);
  const status = useLoadStatus({
    hasLoaded: session !== undefined,
    hasFailed: error !== undefined || hasPageFailed,
  });
  const isRateLimited =
    error && convertToRequestFailure(error).reason === 'rate_limited';
  const failure = isRateLimited ? error : save.failure;

  function restartSession() {
    save.reset();
    setHasPageFailed(false);
    setRequestId(createUuid());
  }

  function handleReturn(returnUrl: string) {
    const token = parseCardEntryToken(returnUrl);
    if (token === null) {
      navigation.goBack();
    } else {
      save.submit({kind: 'card', token});
    }
  }

  if (session && !hasPageFailed && !failure && !save.isSaving) {
    return (
      <Screen title={t('wallet.cardEntry.title')} isScrollable={false}>
        <CardEntryPage
          {...session}
          onReturn={handleReturn}
          onLoadError={() => setHasPageFailed(true)}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('wallet.cardEntry.title')}>
      {save.isSaving && <Spinner />}
      {failure && (
        <EmptyState
          illustration={save.isOutcomeUnknown ? 'wallet' : 'error'}
          title={
            save.isOutcomeUnknown
              ? t('wallet.cardEntry.outcomeUnknown')
              : t('wallet.cardEntry.failed')
          }
          message={getFailureMessage(locale, failure)}
          action={
            draft
              ? {
                  label: t('common.action.tryAgain'),
                  onPress: () => save.submit(draft),
                }
              : {label: t('wallet.cardEntry.restart'), onPress: restartSession}
          }
        />
      )}
      {!save.isSaving && !failure && (
        <AsyncContent
          status={status}
          hasContent={false}
          onRetry={restartSession}
        />
      )}
    </Screen>
  );
}
