import {
  RECEIPT_STATUS_LABELS,
  type ReceiptStatus,
} from '../../../domain/billing/receipt';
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

export function getReceiptBadge(status: ReceiptStatus): BadgeProps {
  return {label: RECEIPT_STATUS_LABELS[status], tone: STATUS_TONES[status]};
}
