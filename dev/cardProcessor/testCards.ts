import {DAY_MS} from '../../domain/time';

/** The only card numbers that the local processor accepts. */
export const TEST_CARDS = {
  visa: '4242 4242 4242 4242',
  mastercard: '5555 5555 5555 4444',
  insufficientFunds: '4000 0000 0000 9995',
  frozen: '4000 0000 0000 0341',
  reportedLost: '4000 0000 0000 9987',
  threeDSecure: '4000 0027 6000 3184',
  pendingRefund: '4000 0000 0000 7726',
  failedRefund: '4000 0000 0000 5126',
};

/** Exceeds the lifetime of an idempotency key, as a bank's refund does. */
export const PENDING_REFUND_DURATION_MS = 2 * DAY_MS;

/** Every test card expires in December of this year. */
export const TEST_CARD_EXPIRY_YEAR = 2040;

export interface TestCard {
  number: string;
  brand: string;
  description: string;
  declines?: {operations: ('save' | 'verify' | 'charge')[]; reason: string};
  /** Every charge needs 3-D Secure. */
  requiresAuthentication?: boolean;
  /** A refund is pending for `PENDING_REFUND_DURATION_MS`, and then has this status. */
  delayedRefundStatus?: 'approved' | 'failed';
}

const VISA: TestCard = {
  number: TEST_CARDS.visa,
  brand: 'Visa',
  description: 'Always pays',
};

/** The card behind the Apple Pay and Google Pay test token. */
export const PLATFORM_PAY_CARD = VISA;

export const TEST_CARD_LIST: TestCard[] = [
  VISA,
  {
    number: TEST_CARDS.mastercard,
    brand: 'Mastercard',
    description: 'Always pays',
  },
  {
    number: TEST_CARDS.insufficientFunds,
    brand: 'Visa',
    description: 'Declined when charged',
    declines: {operations: ['charge'], reason: 'Insufficient funds.'},
  },
  {
    number: TEST_CARDS.frozen,
    brand: 'Visa',
    description: 'Declined when a ride starts',
    declines: {
      operations: ['verify', 'charge'],
      reason: 'The bank has frozen it.',
    },
  },
  {
    number: TEST_CARDS.reportedLost,
    brand: 'Visa',
    description: 'Declined when added',
    declines: {operations: ['save'], reason: 'It was reported lost.'},
  },
  {
    number: TEST_CARDS.threeDSecure,
    brand: 'Visa',
    description: 'Needs confirmation for every charge',
    requiresAuthentication: true,
  },
  {
    number: TEST_CARDS.pendingRefund,
    brand: 'Visa',
    description: 'Refunds arrive after two days',
    delayedRefundStatus: 'approved',
  },
  {
    number: TEST_CARDS.failedRefund,
    brand: 'Visa',
    description: 'Refunds fail after two days',
    delayedRefundStatus: 'failed',
  },
];

export function findTestCard(cardNumber: string): TestCard | undefined {
  const getDigits = (text: string) => text.replace(/\D/g, '');
  return TEST_CARD_LIST.find(
    card => getDigits(card.number) === getDigits(cardNumber),
  );
}
