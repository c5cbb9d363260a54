import {skipToken} from '@reduxjs/toolkit/query';
import Mail from 'lucide-react-native/icons/mail';
import {formatDeclineReason} from '../../../domain/billing/declineReason';
import {getReceiptStatus} from '../../../domain/billing/receipt';
import {getOwnRide} from '../../../domain/billing/receiptFacts';
import {formatInstant} from '../../../domain/localization/format';
import type {Receipt} from '../../../domain/schemas/receipt';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {showFailureToast} from '../../hooks/failureMessages';
import {useListener} from '../../hooks/useListener';
import {useCallableSubmit} from '../../hooks/useSubmit';
import {useUser} from '../../hooks/useUser';
import {useWatchRideQuery} from '../../redux/api/historyApi';
import {OutstandingBalanceCard} from '../wallet/OutstandingBalanceCard';
import {GetHelpButton} from './GetHelpButton';
import {ReceiptCard} from './ReceiptCard';
import {ReceiptPartiesCard} from './ReceiptPartiesCard';
import {ReceiptRideCard} from './ReceiptRideCard';

interface ReceiptDetailsProps {
  receipt: Receipt;
}

export function ReceiptDetails({receipt}: ReceiptDetailsProps) {
  const locale = useLocale();
  const {t} = locale;
  const {id, rideId, isOutstanding, emailedAt} = receipt;
  const {email} = useUser();
  const emailSubmission = useCallableSubmit('emailReceipt', {
    successMessage: t('history.receipt.sent', {email}),
    onFailure: failure => showFailureToast(locale, failure),
  });
  const serverRide = useListener(useWatchRideQuery(rideId ?? skipToken));
  const ride = getOwnRide(receipt, serverRide.value);
  // A receipt whose `id` differs from `rideId` can be an organizer's, for another user's ride.
  const ownRideId = rideId === id || ride ? rideId : null;

  return (
    <>
      <OutstandingBalanceCard isVisible={isOutstanding} />
      {!isOutstanding && getReceiptStatus(receipt) === 'declined' && (
        <Banner
          tone="error"
          message={t('history.receipt.cardDeclined', {
            declineReason: formatDeclineReason(locale, receipt.declineReason),
          })}
        />
      )}
      <ReceiptCard receipt={receipt} />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('history.receipt.send')}
        isLoading={emailSubmission.isPending}
        onPress={() => emailSubmission.submit({receiptId: id})}
      />
      {emailedAt !== null && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('history.receipt.lastSent', {
            dateTime: formatInstant(locale, emailedAt, 'dateTime'),
          })}
        </Text>
      )}
      <ReceiptPartiesCard receipt={receipt} />
      {ride && <ReceiptRideCard ride={ride} />}
      <GetHelpButton
        rideId={ownRideId}
        bookingId={ownRideId ? null : receipt.bookingId}
      />
    </>
  );
}
