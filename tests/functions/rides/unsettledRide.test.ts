import type {Ride} from '../../../domain/schemas/ride';
import {deleteAccount} from '../../../functions/src/account/deleteAccount';
import {getRideRef} from '../../../functions/src/data/rides';
import {removePaymentMethod} from '../../../functions/src/payments/removePaymentMethod';
import {buildRide, RIDE_STARTED_AT} from '../../support/builders/ride';
import {seedCard} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

describe.each<Partial<Ride>>([
  {userId: 'rider', payerUserId: 'other'},
  {userId: 'other', payerUserId: 'rider'},
])('a ride in state ending with %j', fields => {
  beforeEach(async () => {
    await seedUser(server);
    await getRideRef(server.firestore, 'ride-1').set(
      buildRide({...fields, state: 'ending', endedAt: RIDE_STARTED_AT}),
    );
  });

  it('blocks deleteAccount', () =>
    expectRefusal(
      deleteAccount(server.dependencies, 'rider'),
      'ride_unsettled',
    ));

  it('blocks the removal of the last payment method', async () => {
    const paymentMethodId = await seedCard(server, 'rider');

    await expectRefusal(
      removePaymentMethod(server.dependencies, 'rider', {paymentMethodId}),
      'ride_unsettled',
    );
  });
});
