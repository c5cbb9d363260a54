import type {BadgeProps} from '../../components/feedback/Badge';
import type {IllustrationName} from '../../components/illustrations/Illustration';
import type {MissingReceiptReason} from '../../hooks/history/useMissingReceiptReason';

interface MissingReceiptText {
  illustration: IllustrationName;
  title: string;
  message: string;
  tone: BadgeProps['tone'];
}

export const MISSING_RECEIPT_TEXTS: Record<
  MissingReceiptReason,
  MissingReceiptText
> = {
  preparing: {
    illustration: 'receipt',
    title: 'Preparing your receipt',
    message:
      'The meter has stopped. You can leave this screen: the receipt will be in History.',
    tone: 'neutral',
  },
  awaiting_sync: {
    illustration: 'offline',
    title: 'Waiting to sync',
    message:
      'The meter has stopped. Your receipt follows once your phone reaches us, and the wait costs nothing.',
    tone: 'warning',
  },
  paid_by_organizer: {
    illustration: 'calendar',
    title: 'Nothing to pay',
    message: 'This ride is part of a booking, and its organizer pays.',
    tone: 'neutral',
  },
  ride_open: {
    illustration: 'bike',
    title: 'Ride in progress',
    message: 'Your receipt will be here when the ride ends.',
    tone: 'neutral',
  },
  ride_failed: {
    illustration: 'bike',
    title: 'Nothing to pay',
    message: 'This ride didn’t start, so you weren’t charged.',
    tone: 'neutral',
  },
};
