import {
  formatReceiptStatus,
  type ReceiptStatus,
} from '../../../domain/billing/receipt';
import type {Locale} from '../../../domain/localization/locale';
import type {BadgeProps} from '../../components/feedback/Badge';

const STATUS_TONES: Record<ReceiptStatus, BadgeProps['tone']> = {
  pending: 'warning',
  paid: 'success',
  declined: 'error',
  cancelled: 'neutral',
  free: 'success',
  refund_pending: 'info',
  partly_refunded: 'info',
  refunded: 'info',
};

export function getReceiptBadge(
  locale: Locale,
  status: ReceiptStatus,
): BadgeProps {
  return {
    label: formatReceiptStatus(locale, status),
    tone: STATUS_TONES[status],
  };
}
