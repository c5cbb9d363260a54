import {getOutgoingMailRef} from '../../../functions/src/data/mail';
import {queueMail} from '../../../functions/src/mail/outbox';
import {eraseSupportData} from '../../../functions/src/support/eraseSupportData';
import {forwardProblemReport} from '../../../functions/src/support/forwardProblemReport';
import {submitFeedback} from '../../../functions/src/support/submitFeedback';
import {seedFleet, seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {
  readFeedback,
  readMessages,
  readNotifications,
  readReports,
  readTickets,
  seedEndedRide,
  seedNotification,
  sendReport,
  sendTicket,
} from '../../support/server/supportRequests';

const server = setUpServer();

it("deletes the user's tickets, reports, feedback, mail and notifications", async () => {
  const {dependencies, firestore} = server;
  await Promise.all([
    seedUser(server),
    seedFleet(server),
    seedEndedRide(server),
    seedNotification(server),
  ]);
  const ticketId = await sendTicket(server);
  await forwardProblemReport(dependencies, await sendReport(server));
  await submitFeedback(dependencies, 'rider', {
    rideId: 'ride-1',
    stars: 5,
    tags: [],
    note: '',
  });

  await eraseSupportData(dependencies, 'rider', 'rider@example.com');

  expect(await readTickets(server)).toEqual([]);
  expect(await readMessages(server, ticketId)).toEqual([]);
  expect(await readReports(server)).toEqual([]);
  expect(await readFeedback(server)).toEqual([]);
  expect(await readNotifications(server)).toEqual([]);
  expect((await getOutgoingMailRef(firestore).get()).size).toBe(0);
});

it("keeps another user's ticket", async () => {
  await seedUser(server, {id: 'other'});
  await sendTicket(server, {}, 'other');

  await eraseSupportData(server.dependencies, 'rider', 'rider@example.com');

  expect(await readTickets(server)).toMatchObject([{userId: 'other'}]);
});

it("deletes only those of another user's notifications that mention the user", async () => {
  await seedNotification(server, {id: 'mentioning', mentionedUserId: 'other'});
  await seedNotification(server, {id: 'unrelated'});

  await eraseSupportData(server.dependencies, 'other', 'other@example.com');

  expect(await readNotifications(server)).toMatchObject([{id: 'unrelated'}]);
});

it('deletes undelivered mail that another user addressed to the user', async () => {
  const {dependencies, firestore} = server;
  const batch = firestore.batch();
  queueMail(batch, dependencies, {
    id: 'mail-1',
    userId: 'other',
    message: {
      to: 'rider@example.com',
      subject: '',
      heading: '',
      paragraphs: [],
    },
  });
  await batch.commit();

  await eraseSupportData(dependencies, 'rider', 'rider@example.com');

  expect((await getOutgoingMailRef(firestore).get()).size).toBe(0);
});
