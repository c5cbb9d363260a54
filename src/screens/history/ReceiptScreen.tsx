import {Button} from '../../components/controls/Button';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useReceiptOrRide} from '../../hooks/history/useReceiptOrRide';
import {useMarkNotificationsRead} from '../../hooks/notifications/useMarkNotificationsRead';
import {useAppNavigation, useRouteParams} from '../../hooks/useAppNavigation';
import type {ScreenName} from '../../routes/screenName';
import {MissingReceiptBanner} from './MissingReceiptBanner';
import {ReceiptDetails} from './ReceiptDetails';

export function ReceiptScreen() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const {receiptId} = useRouteParams<ScreenName.Receipt>();
  const {receipt, ride, status, retry} = useReceiptOrRide(receiptId);
  useMarkNotificationsRead({kind: 'receipt', id: receiptId});

  return (
    <Screen
      title={t('history.receipt.title')}
      footer={
        <Button label={t('common.action.done')} onPress={navigation.goBack} />
      }>
      <AsyncContent
        status={status}
        hasContent={Boolean(receipt ?? ride)}
        onRetry={retry}>
        {receipt && <ReceiptDetails receipt={receipt} />}
        {!receipt && ride && <MissingReceiptBanner ride={ride} />}
        {!receipt && !ride && (
          <EmptyState
            illustration="receipt"
            title={t('history.receipt.notFoundTitle')}
            message={t('history.receipt.notFoundMessage')}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
