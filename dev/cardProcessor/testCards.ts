/** The only card numbers that the local processor accepts. */
export const TEST_CARDS = {
  visa: '4242 4242 4242 4242',
  mastercard: '5555 5555 5555 4444',
  insufficientFunds: '4000 0000 0000 9995',
  frozen: '4000 0000 0000 0341',
  reportedLost: '4000 0000 0000 9987',
};

/** Every test card expires in December of this year. */
export const TEST_CARD_EXPIRY_YEAR = 2040;

export interface TestCard {
  number: string;
  brand: string;
  description: string;
  declines?: {operations: ('save' | 'verify' | 'charge')[]; reason: string};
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
];

export function findTestCard(cardNumber: string): TestCard | undefined {
  const getDigits = (text: string) => text.replace(/\D/g, '');
  return TEST_CARD_LIST.find(
    card => getDigits(card.number) === getDigits(cardNumber),
  );
}
