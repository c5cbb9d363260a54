import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {getUserRef} from '../../../functions/src/data/users';
import {getLinkResponse} from '../../../functions/src/links/getLinkResponse';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {
  bookForGroup,
  getInviteId,
  readInvite,
  seedBookingFixture,
} from '../../support/server/bookings';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

function requestPath(path: string) {
  return getLinkResponse(server.dependencies, path);
}

describe('an invite', () => {
  const MARKUP = '<a href="x">Organizer</a>';
  const ESCAPED_MARKUP = '&lt;a href=&quot;x&quot;&gt;Organizer&lt;/a&gt;';
  let bookingId: string;
  let invitePath: string;

  beforeEach(async () => {
    await seedBookingFixture(server);
    await getUserRef(server.firestore, 'organizer').update({name: MARKUP});
    bookingId = await bookForGroup(server);
    invitePath = `/invite/${getInviteId(bookingId)}`;
  });

  it('has a page with the custom-scheme link', async () => {
    expect((await requestPath(invitePath)).body).toContain(
      `href="anyspoke:/${invitePath}"`,
    );
  });

  it('is not accepted by a request for its page', async () => {
    await requestPath(invitePath);

    expect(await readInvite(server, bookingId)).toMatchObject({
      inviteState: 'sent',
    });
  });

  it("escapes the organizer's name in its page", async () => {
    const {body} = await requestPath(invitePath);

    expect(body).toContain(ESCAPED_MARKUP);
    expect(body).not.toContain(MARKUP);
  });

  it("escapes the organizer's name in its email", async () => {
    await retryPendingMail(server.dependencies);

    expect(server.smtp.messages[0]?.html).toContain(ESCAPED_MARKUP);
    expect(server.smtp.messages[0]?.html).not.toContain(MARKUP);
  });

  it('has a page that states a cancellation', async () => {
    await cancelBooking(server.dependencies, 'organizer', {bookingId});

    expect((await requestPath(invitePath)).body).toContain(
      'This ride was cancelled',
    );
  });
});

it('associates invite links with the iOS app', async () => {
  const {contentType, body} = await requestPath(
    '/.well-known/apple-app-site-association',
  );

  expect(contentType).toBe('application/json');
  expect(JSON.parse(body).applinks.details).toEqual([
    {appIDs: ['DEVTEAM000.com.anyspoke.app'], components: [{'/': '/invite/*'}]},
  ]);
});

it('associates the host with each Android signing certificate', async () => {
  const {dependencies} = server;
  const configuration = {
    ...dependencies.configuration,
    ANDROID_CERTIFICATE_SHA256: 'aa:01, BB:02',
  };

  const {body} = await getLinkResponse(
    {...dependencies, configuration},
    '/.well-known/assetlinks.json',
  );

  expect(JSON.parse(body)).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.anyspoke.app',
        sha256_cert_fingerprints: ['AA:01', 'BB:02'],
      },
    },
  ]);
});

it.each([
  ['/privacy', '<h2'],
  ['/delete-account', 'What we keep'],
  ['/card-entry', 'Return to the Anyspoke app'],
  ['/wallet', 'href="anyspoke://wallet"'],
  ['/ticket/ticket-1', 'href="anyspoke://ticket/ticket-1"'],
])('serves %s', async (path, expectedText) => {
  expect(await requestPath(path)).toMatchObject({
    status: 200,
    body: expect.stringContaining(expectedText),
  });
});

it.each(['/', '/invite', '/invite/unknown', '/invite/%3Cb%3E'])(
  'answers %s with 404',
  async path => {
    expect(await requestPath(path)).toMatchObject({status: 404});
  },
);
