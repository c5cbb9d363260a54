import {requestEmailChange} from '../../../functions/src/auth/requestEmailChange';
import {emailReceipt} from '../../../functions/src/payments/emailReceipt';
import {expectRefusal} from '../../support/server/refusals';
import {seedRiderWithCard} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';
import {settleAndChargeOrder} from '../../support/server/settlement';

const server = setUpServer();

function requestReceipt(requestId: string) {
  return emailReceipt(server.dependencies, 'rider', {
    requestId,
    receiptId: 'ride-1',
  });
}

it("refuses a user's 61st email in an hour, of any kind", async () => {
  await seedRiderWithCard(server, 'rider');
  await settleAndChargeOrder(server, {subtotalCents: 400});
  for (let index = 1; index <= 60; index += 1) {
    await requestReceipt(`request-${index}`);
  }

  await expectRefusal(requestReceipt('request-61'), 'rate_limited');
  await expectRefusal(
    requestEmailChange(server.dependencies, 'rider', {
      email: 'new@example.com',
    }),
    'rate_limited',
  );
});
