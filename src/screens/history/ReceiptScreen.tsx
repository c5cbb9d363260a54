import {AsyncContent} from '../../components/AsyncContent';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useReceiptOrRide} from '../../hooks/history/useReceiptOrRide';
import {useAppNavigation, useRouteParams} from '../../hooks/useAppNavigation';
import type {ScreenName} from '../../routes/screenName';
import {MissingReceiptNotice} from './MissingReceiptNotice';
import {ReceiptDetails} from './ReceiptDetails';

export function ReceiptScreen() {
  const navigation = useAppNavigation();
  const {receiptId} = useRouteParams<ScreenName.Receipt>();
  const {receipt, ride, status, retry} = useReceiptOrRide(receiptId);

  return (
    <Screen
      title="Receipt"
      footer={<Button label="Done" onPress={navigation.goBack} />}>
      <AsyncContent
        status={status}
        hasContent={Boolean(receipt ?? ride)}
        onRetry={retry}>
        {receipt && <ReceiptDetails receipt={receipt} />}
        {!receipt && ride && <MissingReceiptNotice ride={ride} />}
        {!receipt && !ride && (
          <EmptyState
            illustration="receipt"
            title="No receipt here"
            message="Nothing has been charged yet, or the receipt belongs to another account."
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
