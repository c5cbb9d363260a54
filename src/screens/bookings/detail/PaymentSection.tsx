import {getCheckoutRows} from '../../../../domain/billing/receiptRows';
import {getInviteBlocker} from '../../../../domain/booking/booking';
import type {Booking} from '../../../../domain/schemas/booking';
import type {Receipt} from '../../../../domain/schemas/receipt';
import {Banner} from '../../../components/feedback/Banner';
import {CheckoutPanel} from '../../../components/layout/CheckoutPanel';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {useLocale} from '../../../components/useLocale';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';
import {PayAtUnlockNote} from '../PayAtUnlockNote';

interface PaymentSectionProps {
  booking: Booking;
  receipt: Receipt | null;
  nowMs: number;
}

export function PaymentSection({booking, receipt, nowMs}: PaymentSectionProps) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();

  if (!receipt) {
    const isClosed = getInviteBlocker(booking, nowMs) !== null;
    return isClosed ? (
      <Banner message={t('booking.payment.notCharged')} />
    ) : (
      <PayAtUnlockNote terms={booking} />
    );
  }
  return (
    <>
      <SectionTitle
        title={t('booking.payment.title')}
        action={{
          label: t('history.receipt.title'),
          onPress: () =>
            navigation.navigate(ScreenName.Receipt, {receiptId: receipt.id}),
        }}
      />
      <CheckoutPanel
        rows={getCheckoutRows(locale, receipt)}
        currency={receipt.currency}
      />
    </>
  );
}
