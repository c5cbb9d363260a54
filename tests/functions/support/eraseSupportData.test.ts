import {getOutgoingMailRef} from '../../../functions/src/mail/outbox';
import {eraseSupportData} from '../../../functions/src/support/eraseSupportData';
import {forwardProblemReport} from '../../../functions/src/support/forwardProblemReport';
import {submitFeedback} from '../../../functions/src/support/submitFeedback';
import {seedFleet, seedUser} from '../../support/seed';
import {setUpServer} from '../../support/server';
import {
  readAlerts,
  readFeedback,
  readMessages,
  readReports,
  readTickets,
  seedAlert,
  seedEndedRide,
  sendReport,
  sendTicket,
} from '../../support/supportRequests';

const server = setUpServer();

it("deletes the user's tickets, reports, feedback, mail and alerts", async () => {
  const {dependencies, firestore} = server;
  await Promise.all([
    seedUser(server),
    seedFleet(server),
    seedEndedRide(server),
    seedAlert(server),
  ]);
  const ticketId = await sendTicket(server);
  await forwardProblemReport(dependencies, await sendReport(server));
  await submitFeedback(dependencies, 'rider', {
    rideId: 'ride-1',
    stars: 5,
    tags: [],
    note: '',
  });

  await eraseSupportData(dependencies, 'rider');

  expect(await readTickets(server)).toEqual([]);
  expect(await readMessages(server, ticketId)).toEqual([]);
  expect(await readReports(server)).toEqual([]);
  expect(await readFeedback(server)).toEqual([]);
  expect(await readAlerts(server)).toEqual([]);
  expect((await getOutgoingMailRef(firestore).get()).size).toBe(0);
});

it("keeps another user's ticket", async () => {
  await seedUser(server, {id: 'other'});
  await sendTicket(server, {}, 'other');

  await eraseSupportData(server.dependencies, 'rider');

  expect(await readTickets(server)).toMatchObject([{userId: 'other'}]);
});
