import express from 'express';
import type {Request} from 'firebase-functions/https';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {consumeRateLimit} from '../../../functions/src/core/rateLimit';
import {runTransaction} from '../../../functions/src/core/transaction';
import {getUserRef} from '../../../functions/src/data/users';
import {getLinkResponse} from '../../../functions/src/links/getLinkResponse';
import {serveLinks} from '../../../functions/src/links/serveLinks';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {
  bookForGroup,
  getInviteId,
  readInvite,
  seedBookingFixture,
} from '../../support/server/bookings';
import {waitForMail} from '../../support/server/inbox';
import {seedFleet} from '../../support/server/seed';
import {setUpServer, startHttpListener} from '../../support/server/server';

const server = setUpServer();

const STORE_URLS = {
  APP_STORE_URL: 'https://apps.example/anyspoke',
  PLAY_STORE_URL: 'https://play.example/anyspoke',
};

function requestPath(
  path: string,
  {configuration = {}, clientAddress = '192.0.2.1'} = {},
) {
  const {dependencies} = server;
  return getLinkResponse(
    DEFAULT_LOCALE,
    {
      ...dependencies,
      configuration: {...dependencies.configuration, ...configuration},
    },
    path,
    clientAddress,
  );
}

function getLinkUrls(html: string) {
  return html.match(/(?<=href=")[^"]*/g);
}

function getTexts(html: string) {
  return html.slice(html.indexOf('<h1')).match(/(?<=>)[^<\n]+/g);
}

describe('the page /bike/{code}', () => {
  const PATH = '/bike/04217';

  it('shows only the type, the operator and the price of 15 minutes with tax', async () => {
    await seedFleet(server, {operator: {taxRatePct: 10}});

    expect(getTexts((await requestPath(PATH)).body)).toEqual([
      'E-bike 04217',
      'To ride it, scan the sticker with the Anyspoke app.',
      'Operator',
      'Test Operator',
      '15 minutes, with tax',
      '$6.05',
      'Open in Anyspoke',
    ]);
  });

  it('prices a tariff whose tax is included', async () => {
    const segments = [
      {startMinute: 0, endMinute: null, intervalMinutes: 10, cents: 120},
    ];
    await seedFleet(server, {
      operator: {taxRatePct: 20, pricesIncludeTax: true},
      pricing: {unlockFeeCents: 0, tariff: {description: null, segments}},
    });

    expect(getTexts((await requestPath(PATH)).body)).toContain('$2.40');
  });

  it('links to the configured stores and to the app', async () => {
    await seedFleet(server);

    const {body} = await requestPath(PATH, {configuration: STORE_URLS});

    expect(getLinkUrls(body)).toEqual([
      'https://apps.example/anyspoke',
      'https://play.example/anyspoke',
      'anyspoke://bike/04217',
    ]);
  });

  it('links only to the app when no store is configured', async () => {
    await seedFleet(server);

    expect(getLinkUrls((await requestPath(PATH)).body)).toEqual([
      'anyspoke://bike/04217',
    ]);
  });

  it("escapes the operator's name", async () => {
    await seedFleet(server, {operator: {name: '<b>Bikes</b>'}});

    expect((await requestPath(PATH)).body).toContain(
      '&lt;b&gt;Bikes&lt;/b&gt;',
    );
  });

  it('lists each public bike that has the code', async () => {
    await seedFleet(server);
    await seedFleet(server, {
      operator: {id: 'operator-2', name: 'Other Operator'},
      fleet: {id: 'fleet-2'},
    });
    await seedFleet(server, {
      operator: {id: 'operator-3', name: 'Private Operator'},
      fleet: {id: 'fleet-3', private: true},
    });

    const {body} = await requestPath(PATH);

    expect(getTexts(body).filter(text => text.includes('04217'))).toEqual([
      'Test Operator · E-bike 04217',
      'Other Operator · E-bike 04217',
    ]);
  });

  it.each([
    ['a private fleet', {fleet: {private: true}}],
    ['an invalid price', {pricing: {unlockFeeCents: -1}}],
  ])(
    'is the 404 of an unknown code for a bike with %s',
    async (_description, overrides) => {
      const {body} = await requestPath(PATH);
      await seedFleet(server, overrides);

      expect(await requestPath(PATH)).toMatchObject({status: 404, body});
    },
  );

  describe('after 100 requests from one address in an hour', () => {
    beforeEach(async () => {
      await seedFleet(server);
      await runTransaction(server.firestore, transaction =>
        consumeRateLimit(
          transaction,
          server.dependencies,
          'bikePagesPerIpAddress',
          '192.0.2.1',
          99,
        ),
      );
      await requestPath('/bike/99999');
    });

    it('returns 429 without the bike to that address', async () => {
      expect(await requestPath(PATH)).toMatchObject({
        status: 429,
        body: expect.not.stringContaining('Test Operator'),
      });
    });

    it('returns 200 to another address', async () => {
      expect(
        await requestPath(PATH, {clientAddress: '192.0.2.2'}),
      ).toMatchObject({status: 200});
    });
  });
});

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

  it('has a page that links to the configured stores and to the app', async () => {
    const {body} = await requestPath(invitePath, {configuration: STORE_URLS});

    expect(getLinkUrls(body)).toEqual([
      'https://apps.example/anyspoke',
      'https://play.example/anyspoke',
      `anyspoke:/${invitePath}`,
    ]);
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

    const {html} = await waitForMail(server, 'invitee@example.com');
    expect(html).toContain(ESCAPED_MARKUP);
    expect(html).not.toContain(MARKUP);
  });

  it('has a page that states a cancellation', async () => {
    await cancelBooking(server.dependencies, 'organizer', {bookingId});

    expect((await requestPath(invitePath)).body).toContain(
      'This ride was cancelled',
    );
  });
});

it('associates sticker and invite links with the iOS app', async () => {
  const {contentType, body} = await requestPath(
    '/.well-known/apple-app-site-association',
  );

  expect(contentType).toBe('application/json');
  expect(JSON.parse(body).applinks.details).toEqual([
    {
      appIDs: ['DEVTEAM000.com.anyspoke.app'],
      components: [{'/': '/bike/*'}, {'/': '/invite/*'}],
    },
  ]);
});

it('associates the host with each Android signing certificate', async () => {
  const {body} = await requestPath('/.well-known/assetlinks.json', {
    configuration: {ANDROID_CERTIFICATE_SHA256: 'aa:01, BB:02'},
  });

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
  'returns 404 for %s',
  async path => {
    expect(await requestPath(path)).toMatchObject({status: 404});
  },
);

describe('Accept-Language', () => {
  let listener: Awaited<ReturnType<typeof startHttpListener>>;

  beforeEach(async () => {
    listener = await startHttpListener(
      express().use((request, response) =>
        serveLinks(server.dependencies, request as Request, response),
      ),
    );
  });
  afterEach(() => listener.stop());

  it.each([
    ['de-AT,de;q=0.9,en;q=0.8', 'de', 'Fast geschafft'],
    ['en;q=0.5,it,fr;q=0.8', 'fr', 'Presque fini'],
    ['ja', 'en', 'Almost done'],
    ['*', 'en', 'Almost done'],
    ['de_DE;;,,q', 'en', 'Almost done'],
  ])('%s selects %s', async (header, expectedLanguage, expectedHeading) => {
    const response = await fetch(`${listener.url}/card-entry`, {
      headers: {'Accept-Language': header},
    });
    const html = await response.text();

    expect(html).toContain(`<html lang="${expectedLanguage}">`);
    expect(getTexts(html)[0]).toBe(expectedHeading);
  });

  it('is named in the Vary header', async () => {
    const {headers} = await fetch(`${listener.url}/privacy`, {method: 'HEAD'});

    expect(headers.get('Vary')).toBe('Accept-Language');
  });
});
