import Mail from 'lucide-react-native/icons/mail';
import {getReceiptStatus} from '../../../domain/billing/receipt';
import {formatInstant} from '../../../domain/localization/format';
import type {Receipt} from '../../../domain/schemas/receipt';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {Text} from '../../components/layout/Text';
import {useEmailReceipt} from '../../hooks/history/useEmailReceipt';
import {OutstandingBalanceCard} from '../wallet/OutstandingBalanceCard';
import {GetHelpButton} from './GetHelpButton';
import {ReceiptCard} from './ReceiptCard';

interface ReceiptDetailsProps {
  receipt: Receipt;
}

export function ReceiptDetails({receipt}: ReceiptDetailsProps) {
  const {id, rideId, isOutstanding, emailedAt} = receipt;
  const sendReceipt = useEmailReceipt(id);
  // An organizer's receipt for another rider's late time has an id of its own.
  const ownRideId = rideId === id ? rideId : null;

  return (
    <>
      {isOutstanding && <OutstandingBalanceCard />}
      {!isOutstanding && getReceiptStatus(receipt) === 'declined' && (
        <Banner
          tone="error"
          message={`The card was declined. ${receipt.declineReason}`}
        />
      )}
      <ReceiptCard receipt={receipt} />
      <Button
        variant="secondary"
        icon={Mail}
        label="Email receipt"
        onPress={sendReceipt}
      />
      {emailedAt !== null && (
        <Text variant="caption" color="textSecondary" align="center">
          Last emailed {formatInstant(emailedAt, 'dateTime')}
        </Text>
      )}
      <GetHelpButton
        rideId={ownRideId}
        bookingId={ownRideId ? null : receipt.bookingId}
      />
    </>
  );
}
