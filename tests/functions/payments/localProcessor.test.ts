import {HOUR_MS} from '../../../domain/time';
import {createCardProcessor} from '../../../functions/src/clients/cardProcessor';
import {startHttpListener} from '../../support/server/server';
import {DEVELOPMENT_SECRETS} from '../../../dev/backend/serverEnvironment';
import {createFakeClock} from '../../../dev/fakes/fakeClock';
import {PLATFORM_PAY_TEST_TOKEN} from '../../../dev/fakes/fakePlatformPay';
import {createCardProcessorSimulator} from '../../../dev/cardProcessor/simulator';

let processor: Awaited<ReturnType<typeof startProcessor>>;

async function startProcessor() {
  const clock = createFakeClock({getCurrentTimeMs: () => 0});
  const simulator = createCardProcessorSimulator(clock.getCurrentTimeMs);
  const {url, stop} = await startHttpListener(simulator.app);
  const client = createCardProcessor({
    ...DEVELOPMENT_SECRETS,
    CARD_PROCESSOR_URL: url,
  });
  const method = await client.saveToken('save-key', {
    customerId: 'rider',
    kind: 'google_pay',
    token: PLATFORM_PAY_TEST_TOKEN,
  });
  const token = method.status === 'approved' ? method.card.token : '';
  return {clock, simulator, client, token, stop};
}

function sendCharge() {
  return processor.client.createCharge('charge-key', {
    customerId: 'rider',
    token: processor.token,
    amountCents: 400,
    currency: 'USD',
  });
}

beforeEach(async () => {
  processor = await startProcessor();
});
afterEach(() => processor.stop());

it.each([
  [23, 1],
  [24, 2],
])(
  'has, for a key that is repeated after %i hours, %i charges',
  async (hourCount, expectedCount) => {
    await sendCharge();
    processor.clock.advanceTime(hourCount * HOUR_MS);

    await sendCharge();

    expect(processor.simulator.getReport().charges).toHaveLength(expectedCount);
  },
);

it('replays a stored server error', async () => {
  processor.simulator.setFault({
    operation: 'charge',
    kind: 'server_error',
    count: 1,
  });
  await sendCharge();

  expect(await sendCharge()).toEqual({
    status: 'unknown',
    permanentError: 'replayed_error',
  });
});
