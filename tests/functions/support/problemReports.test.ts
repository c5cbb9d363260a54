import bikePhoto from '../../../dev/fakes/photos/bike.json';
import type {PhotoKind} from '../../../domain/schemas/photo';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {getOperatorSettingsRef} from '../../../functions/src/data/fleets';
import {getProblemReportsRef} from '../../../functions/src/data/support';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {uploadPhoto} from '../../../functions/src/photos/uploadPhoto';
import {
  forwardPendingReports,
  forwardProblemReport,
} from '../../../functions/src/support/forwardProblemReport';
import {notifyReportResolved} from '../../../functions/src/support/notifyReportResolved';
import {captureLoggedErrors} from '../../support/server/loggedErrors';
import {expectRefusal} from '../../support/server/refusals';
import {seedFleet, seedFleetAccess, seedUser} from '../../support/server/seed';
import {INITIAL_TIME_MS, setUpServer} from '../../support/server/server';
import {
  OPERATOR_EMAIL,
  readNotifications,
  readReports,
  sendReport,
} from '../../support/server/supportRequests';

const server = setUpServer();

beforeEach(() => Promise.all([seedUser(server), seedFleet(server)]));

async function runForwarding(reportId: string) {
  await forwardProblemReport(server.dependencies, reportId);
  await retryPendingMail(server.dependencies);
}

async function recoverSmtp(delayMs = MINUTE_MS) {
  server.smtp.setFault(null);
  server.clock.advanceTime(delayMs);
  await forwardPendingReports(server.dependencies);
  await retryPendingMail(server.dependencies);
}

async function resolveReport(reportId: string) {
  await getProblemReportsRef(server.firestore)
    .doc(reportId)
    .update({state: 'resolved'});
  await notifyReportResolved(server.dependencies, reportId);
}

function seedPhoto(userId: string, kind: PhotoKind) {
  return uploadPhoto(server.dependencies, userId, {
    photoId: 'photo-1',
    kind,
    ...bikePhoto,
  });
}

describe('reportProblem', () => {
  it('leaves a forwarded report unchanged when the request is repeated', async () => {
    await runForwarding(await sendReport(server));

    const id = await sendReport(server);

    expect(await readReports(server)).toMatchObject([{id, state: 'forwarded'}]);
  });

  it('forwards the same report again when the request is repeated with an edit', async () => {
    await runForwarding(await sendReport(server));
    server.clock.advanceTime(MINUTE_MS);

    await runForwarding(await sendReport(server, {category: 'seat'}));

    expect(await readReports(server)).toMatchObject([{category: 'seat'}]);
    expect(server.smtp.messages).toHaveLength(2);
  });

  it('keeps the photo when the request is repeated without it', async () => {
    await seedPhoto('rider', 'problem');
    await sendReport(server, {photoId: 'photo-1'});

    await sendReport(server, {text: 'Both brakes slip.'});

    expect(await readReports(server)).toMatchObject([
      {photoUrl: expect.any(String)},
    ]);
  });

  it.each(['bike-04217', 'bike-missing'])(
    'refuses %s of a private fleet as if the fleet did not exist',
    async bikeId => {
      await seedFleet(server, {fleet: {private: true}});

      await expectRefusal(sendReport(server, {bikeId}), 'fleet_not_found');
    },
  );

  it('accepts a bike of a private fleet with FleetAccess', async () => {
    await seedFleet(server, {fleet: {private: true}});
    await seedFleetAccess(server, 'rider', 'fleet-1');

    await sendReport(server);

    expect(await readReports(server)).toHaveLength(1);
  });

  it('refuses an unknown bike', async () => {
    await expectRefusal(
      sendReport(server, {bikeId: 'bike-missing'}),
      'bike_not_found',
    );
  });

  it('requires text for the category "other"', async () => {
    await expectRefusal(
      sendReport(server, {category: 'other', text: ' '}),
      'invalid_input',
      {field: 'text'},
    );
  });

  it("refuses another user's photo", async () => {
    await seedUser(server, {id: 'other'});
    await seedPhoto('other', 'problem');

    await expectRefusal(
      sendReport(server, {photoId: 'photo-1'}),
      'photo_not_found',
    );
  });

  it('refuses an ID photo', async () => {
    await seedPhoto('rider', 'id_front');

    await expectRefusal(
      sendReport(server, {photoId: 'photo-1'}),
      'photo_not_found',
    );
  });
});

describe('forwarding', () => {
  it('mails the report with its photo to the operator', async () => {
    await seedPhoto('rider', 'problem');

    await runForwarding(await sendReport(server, {photoId: 'photo-1'}));

    expect(server.smtp.messages).toMatchObject([
      {
        to: {text: OPERATOR_EMAIL},
        subject: 'Problem with bike 04217: Brakes',
        text: expect.stringContaining('The rear brake slips.'),
        attachments: [{filename: 'photo.jpg', contentType: 'image/jpeg'}],
      },
    ]);
  });

  it('stays sent while SMTP is down and is forwarded on recovery', async () => {
    server.smtp.setFault('unavailable');
    await runForwarding(await sendReport(server));
    expect(await readReports(server)).toMatchObject([{state: 'sent'}]);

    await recoverSmtp();

    expect(await readReports(server)).toMatchObject([
      {state: 'forwarded', forwardedAt: INITIAL_TIME_MS + MINUTE_MS},
    ]);
  });

  it('runs from the schedule when the trigger did not fire', async () => {
    await sendReport(server);

    await forwardPendingReports(server.dependencies);
    await retryPendingMail(server.dependencies);

    expect(await readReports(server)).toMatchObject([{state: 'forwarded'}]);
  });

  it('mails once when the trigger fires twice', async () => {
    const reportId = await sendReport(server);

    await runForwarding(reportId);
    await runForwarding(reportId);

    expect(server.smtp.messages).toHaveLength(1);
  });

  it('leaves a report resolved when its mail is accepted later', async () => {
    server.smtp.setFault('unavailable');
    const reportId = await sendReport(server);
    await runForwarding(reportId);
    await resolveReport(reportId);

    await recoverSmtp();

    expect(await readReports(server)).toMatchObject([{state: 'resolved'}]);
  });

  it('escapes markup and line breaks in the text', async () => {
    const text = '<img src=x>\r\nBcc: other@example.com';

    await runForwarding(await sendReport(server, {text}));

    const [{html, headers}] = server.smtp.messages;
    expect(html).toContain('&lt;img src=x&gt;<br>Bcc: other@example.com');
    expect(headers.has('bcc')).toBe(false);
  });
});

describe("after SMTP has rejected the operator's address", () => {
  const loggedErrors = captureLoggedErrors();
  let reportId: string;

  beforeEach(async () => {
    server.smtp.setFault('unknown_recipient');
    reportId = await sendReport(server);
    await runForwarding(reportId);
  });

  it('stays sent for an hour', async () => {
    await recoverSmtp(HOUR_MS - 1);

    expect(await readReports(server)).toMatchObject([{state: 'sent'}]);
  });

  it('is then forwarded to the corrected address', async () => {
    await getOperatorSettingsRef(server.firestore, 'operator-1').update({
      problemReportEmail: 'new@example.com',
    });

    await recoverSmtp(HOUR_MS);

    expect(server.smtp.messages).toMatchObject([
      {to: {text: 'new@example.com'}},
    ]);
    expect(await readReports(server)).toMatchObject([{state: 'forwarded'}]);
  });

  it('is mailed again at doubling intervals until it is 30 days old', async () => {
    const attemptDays = [];
    for (let day = 8; day <= 64; day += 8) {
      const errorCount = loggedErrors.length;
      server.clock.advanceTime(8 * DAY_MS);
      await forwardPendingReports(server.dependencies);
      await retryPendingMail(server.dependencies);
      if (loggedErrors.length > errorCount) {
        attemptDays.push(day);
      }
    }

    expect(attemptDays).toEqual([8, 16, 32]);
  });

  it('is not mailed again once resolved', async () => {
    await resolveReport(reportId);

    await recoverSmtp(HOUR_MS);

    expect(server.smtp.messages).toEqual([]);
  });
});

describe('notifyReportResolved', () => {
  it('notifies the rider once when the trigger fires twice', async () => {
    const id = await sendReport(server);
    await resolveReport(id);

    server.clock.advanceTime(MINUTE_MS);
    await notifyReportResolved(server.dependencies, id);

    expect(await readNotifications(server)).toMatchObject([
      {target: {kind: 'report', id}, createdAt: INITIAL_TIME_MS},
    ]);
  });

  it('does not notify for a report that was only forwarded', async () => {
    const reportId = await sendReport(server);
    await runForwarding(reportId);

    await notifyReportResolved(server.dependencies, reportId);

    expect(await readNotifications(server)).toEqual([]);
  });
});
