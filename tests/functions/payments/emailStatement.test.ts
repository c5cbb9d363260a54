import {chunk, range} from 'es-toolkit';
import {Query} from 'firebase-admin/firestore';
import {
  deriveReceiptNumber,
  type Receipt,
} from '../../../domain/schemas/receipt';
import {getReceiptRef} from '../../../functions/src/data/payments';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {emailStatement} from '../../../functions/src/payments/emailStatement';
import {buildReceipt, buildRefund} from '../../support/builders/payment';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(() => seedUser(server));

async function seedReceipts(receipts: Partial<Receipt>[]) {
  for (const batchReceipts of chunk(receipts, 500)) {
    const batch = server.firestore.batch();
    for (const receipt of batchReceipts.map(buildReceipt)) {
      batch.set(getReceiptRef(server.firestore, receipt.id), receipt);
    }
    await batch.commit();
  }
}

function buildIssuedReceipt(id: string, instant: string, timezone = 'UTC') {
  return buildReceipt({
    id,
    createdAt: Date.parse(instant),
    trip: {...buildReceipt().trip, timezone},
  });
}

function requestStatement(requestId = 'request-1') {
  return emailStatement(server.dependencies, 'rider', {
    requestId,
    month: '2027-05',
  });
}

async function sendStatement() {
  await requestStatement();
  await retryPendingMail(server.dependencies);
  return server.smtp.messages[0];
}

/** The first column of the CSV, without its header. */
async function listStatementNumbers() {
  const {attachments} = await sendStatement();
  const rows = attachments[0].content.toString().trim().split('\r\n');
  return rows.slice(1).map(row => row.split(',')[0]);
}

it('sends totals by tax rate that deduct refunded, waived and unpaid amounts', async () => {
  const vat = {
    taxLabel: 'VAT',
    taxRatePct: 20,
    taxCents: 100,
    totalCents: 600,
    cardCents: 600,
  };
  await seedReceipts([
    {id: 'untaxed'},
    {...vat, id: 'refunded', refunds: [buildRefund({cardCents: 300})]},
    {
      ...vat,
      id: 'waived',
      operatorId: 'operator-2',
      walletCents: 570,
      cardCents: 0,
      waivedCents: 30,
    },
    {...vat, id: 'unpaid', paymentState: 'declined'},
  ]);

  const {text} = await sendStatement();

  expect(text).toContain(
    [
      'Billed: $22.00\nRefunded: −$3.00\nWaived or cancelled: −$0.30\nNot paid yet: −$6.00\nPaid: $12.70\nNet: $11.25\nTax: $1.45',
      'Sales tax (0%)',
      'Billed: $4.00\nPaid: $4.00\nNet: $4.00\nTax: $0.00',
      'VAT (20%)',
      'Billed: $18.00\nRefunded: −$3.00\nWaived or cancelled: −$0.30\nNot paid yet: −$6.00\nPaid: $8.70\nNet: $7.25\nTax: $1.45',
    ].join('\n\n'),
  );
});

it('attaches one CSV file named after the month', async () => {
  await seedReceipts([{}]);

  expect(await sendStatement()).toMatchObject({
    subject: 'Your statement for May 2027',
    attachments: [{filename: 'anyspoke-2027-05.csv', contentType: 'text/csv'}],
  });
});

it('lists the receipts issued in the month in fleet time, oldest first', async () => {
  await seedReceipts([
    buildIssuedReceipt(
      'april',
      '2027-04-30T23:59:59-07:00',
      'America/Los_Angeles',
    ),
    buildIssuedReceipt(
      'first',
      '2027-05-01T00:00:00+14:00',
      'Pacific/Kiritimati',
    ),
    buildIssuedReceipt(
      'last',
      '2027-05-31T23:59:59-11:00',
      'Pacific/Pago_Pago',
    ),
    buildIssuedReceipt('june', '2027-06-01T00:00:00+02:00', 'Europe/Berlin'),
  ]);

  expect(await listStatementNumbers()).toEqual(
    ['first', 'last'].map(deriveReceiptNumber),
  );
});

it.each([{userId: 'other'}, {isInHistory: false}])(
  'omits a receipt with %j',
  async overrides => {
    await seedReceipts([{id: 'ride-1'}, {id: 'omitted', ...overrides}]);

    expect(await listStatementNumbers()).toEqual(['EGWD-YRGX-ZVVW-70M1']);
  },
);

it('reads no receipt whose instant is outside the month in every time zone', async () => {
  await seedReceipts([
    buildIssuedReceipt('april', '2027-04-30T09:59:59Z'),
    buildIssuedReceipt('may', '2027-05-15T00:00:00Z'),
    buildIssuedReceipt('june', '2027-06-01T12:00:00Z'),
  ]);
  const getSnapshot = jest.spyOn(Query.prototype, 'get');

  await requestStatement();

  const snapshots = await Promise.all(
    getSnapshot.mock.results.map(({value}) => value),
  );
  getSnapshot.mockRestore();
  expect(snapshots.map(({size}) => size)).toEqual([1]);
});

it('lists 1,000 receipts in a CSV that exceeds the size limit of a document', async () => {
  const text = '自'.repeat(200);
  const seller = {legalName: text, address: text, taxId: null};
  await seedReceipts(range(1000).map(index => ({id: `ride-${index}`, seller})));

  const numbers = await listStatementNumbers();

  expect(numbers).toHaveLength(1000);
  expect(new Set(numbers).size).toBe(1000);
  expect(server.smtp.messages[0].attachments[0].size).toBeGreaterThan(2 ** 20);
});

it('sends one message for a repeated request id', async () => {
  await seedReceipts([{}]);

  await sendStatement();
  await sendStatement();

  expect(server.smtp.messages).toHaveLength(1);
});

it('refuses a month without receipts', () =>
  expectRefusal(requestStatement(), 'statement_empty'));

it('refuses a 16th statement within an hour', async () => {
  await seedReceipts([{}]);
  for (const index of range(15)) {
    await requestStatement(`request-${index}`);
  }

  await expectRefusal(requestStatement('request-15'), 'rate_limited');
});
