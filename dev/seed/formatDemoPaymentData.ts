import {TEST_CARD_LIST} from '../cardProcessor/testCards';
import {DEMO_COUPONS} from './demoCoupons';

const CODE_COLUMN_WIDTH = 11;

/** The part of the `npm run dev` summary that lists test cards and promo codes. */
export function formatDemoPaymentData(): string {
  return [
    'Test cards:',
    '',
    ...TEST_CARD_LIST.map(
      ({number, description}) => `  ${number}   ${description.toLowerCase()}`,
    ),
    '',
    'Promo codes:',
    '',
    ...DEMO_COUPONS.map(
      ({code, description}) =>
        `  ${code.padEnd(CODE_COLUMN_WIDTH)}${description}`,
    ),
  ].join('\n');
}
