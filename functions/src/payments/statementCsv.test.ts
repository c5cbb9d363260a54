import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {buildLocale} from '../../../tests/support/builders/locale';
import {
  buildReceipt,
  buildRefund,
} from '../../../tests/support/builders/payment';
import {createStatementCsv} from './statementCsv';

it('writes a byte order mark, a header and CRLF-terminated rows', () => {
  const receipt = buildReceipt({
    seller: {
      legalName: 'Vélo LLC',
      address: '1 Test Street\nPortland',
      taxId: 'FR01',
    },
    taxRatePct: 10,
    taxCents: 40,
    totalCents: 440,
    cardCents: 440,
    refunds: [buildRefund({cardCents: 110})],
  });

  expect(
    createStatementCsv(DEFAULT_LOCALE, [receipt], {
      name: 'Test Studio',
      address: null,
      taxId: null,
    }).split('\r\n'),
  ).toEqual([
    '\uFEFFReceipt number,Date of issue,Description,Fleet,Start,End,Time zone,Status,Currency,Tax name,Tax rate (%),' +
      'Billed net,Billed tax,Billed,Refunded,Waived or cancelled,Not paid yet,Paid,Paid net,Paid tax,' +
      'Card,Seller,Seller address,Seller tax ID,Billed to,Billing address,Billing tax ID',
    'EGWD-YRGX-ZVVW-70M1,2027-05-10,Ride · E-bike 04217,Test Fleet,2027-05-10 07:00,2027-05-10 07:10,UTC,Partly refunded,USD,Sales tax,10,' +
      '4.00,0.40,4.40,1.10,0.00,0.00,3.30,3.00,0.30,' +
      'Visa •••• 4242,Vélo LLC,"1 Test Street, Portland",FR01,Test Studio,,',
    '',
  ]);
});

describe('with a decimal comma', () => {
  const locale = buildLocale('de-AT');

  it('separates translated cells by semicolons', () => {
    const receipt = buildReceipt({taxRatePct: 5.5, totalCents: 123_456});

    const [header, row] = createStatementCsv(locale, [receipt], null).split(
      '\r\n',
    );

    expect(header).toContain('Belegnummer;Belegdatum;Beschreibung;');
    expect(row).toContain(';Bezahlt;USD;Sales tax;"5,5";"1234,56";"0,00";');
  });

  it('escapes a formula after a comma', () => {
    const receipt = buildReceipt({taxLabel: 'a,=cmd'});

    expect(createStatementCsv(locale, [receipt], null)).toContain(
      `;"a,'=cmd";`,
    );
  });
});

it.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['+cmd', "'+cmd"],
  ['-cmd', "'-cmd"],
  ['@cmd', "'@cmd"],
  ['=1+1', "'=1+1"],
  [' \t\u200B=cmd', "'=cmd"],
  ['a;=cmd', `"a;'=cmd"`],
  ['a\r\n=cmd', '"a, =cmd"'],
  ['a "b"', '"a ""b"""'],
  ['0123456789', "'0123456789"],
  ['123456789012', "'123456789012"],
  ['123456789', '123456789'],
  ['01-2345678', '01-2345678'],
  ['556677-8899', '556677-8899'],
  ['3-4', "'3-4"],
  ['1e5', "'1e5"],
  ['3 Rivers', '3 Rivers'],
])(
  'writes %j as %s in each column of rider or operator text',
  (text, expectedCell) => {
    const receipt = buildReceipt({
      trip: {...buildReceipt().trip, fleetName: text},
      seller: {legalName: text, address: text, taxId: text},
      taxLabel: text,
      paymentMethodLabel: text,
    });

    const csv = createStatementCsv(DEFAULT_LOCALE, [receipt], {
      name: text,
      address: text,
      taxId: text,
    });

    expect(csv.split(`,${expectedCell}`).length - 1).toBe(9);
  },
);
