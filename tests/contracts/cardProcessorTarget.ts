import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {DEVELOPMENT_SECRETS} from '../../dev/backend/serverEnvironment';
import {createCardProcessorSimulator} from '../../dev/cardProcessor/simulator';
import {
  submitAuthenticationForm,
  submitCardForm,
} from '../../dev/cardProcessor/submitCardForm';
import {
  PENDING_REFUND_DURATION_MS,
  TEST_CARDS,
} from '../../dev/cardProcessor/testCards';
import {createFakeClock} from '../../dev/fakes/fakeClock';
import {PLATFORM_PAY_TEST_TOKEN} from '../../dev/fakes/fakePlatformPay';

/** A processor in test mode, and the test data that it accepts. */
export interface CardProcessorTarget {
  url: string;
  apiKey: string;
  approvedCardNumber: string;
  /** Can be saved; each charge is declined. */
  declinedCardNumber: string;
  /** Each charge needs 3-D Secure. */
  threeDSecureCardNumber: string;
  /** A refund is pending at first, and then succeeds or fails, respectively. */
  pendingRefundCardNumber: string;
  failedRefundCardNumber: string;
  googlePayToken: string;
  /** Completes the hosted page and returns the URL that it redirects to. */
  submitCardForm(pageUrl: string, cardNumber: string): Promise<string>;
  /** Passes or fails the 3-D Secure challenge, and returns the URL that its page redirects to. */
  submitAuthenticationForm(
    pageUrl: string,
    answer: 'confirm' | 'reject',
  ): Promise<string>;
  /** Resolves when every pending refund has succeeded or failed. */
  waitForRefunds(): unknown;
  stop?(): unknown;
}

/** The default export of the module at CARD_PROCESSOR_TARGET, or else the local processor. */
export async function loadCardProcessorTarget(): Promise<CardProcessorTarget> {
  const modulePath = process.env.CARD_PROCESSOR_TARGET;
  return modulePath
    ? require(path.resolve(modulePath)).default
    : startLocalProcessor();
}

async function startLocalProcessor(): Promise<CardProcessorTarget> {
  const clock = createFakeClock({getCurrentTimeMs: () => 0});
  const server = createCardProcessorSimulator(
    clock.getCurrentTimeMs,
  ).app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    apiKey: DEVELOPMENT_SECRETS.CARD_PROCESSOR_KEY,
    approvedCardNumber: TEST_CARDS.visa,
    declinedCardNumber: TEST_CARDS.insufficientFunds,
    threeDSecureCardNumber: TEST_CARDS.threeDSecure,
    pendingRefundCardNumber: TEST_CARDS.pendingRefund,
    failedRefundCardNumber: TEST_CARDS.failedRefund,
    googlePayToken: PLATFORM_PAY_TEST_TOKEN,
    submitCardForm,
    submitAuthenticationForm,
    waitForRefunds: () => clock.advanceTime(PENDING_REFUND_DURATION_MS),
    stop: () => server.close().closeAllConnections(),
  };
}
