import {DEFAULT_LOCALE} from '../localization/locale';
import {translateValidationMessage} from '../localization/validationMessage';
import {createContactInfoSchema, formatPhone} from './contactInfo';

function parseContactInfo(
  fields: {name?: string; phone?: string},
  locale = 'en-US',
) {
  return createContactInfoSchema(locale).safeParse({
    name: 'Test Rider',
    phone: '',
    ...fields,
  });
}

it.each([
  ['(503) 555-0142', 'en-US', '+15035550142'],
  ['1.503.555.0142', 'en-US', '+15035550142'],
  ['\u202A+1 503 555 0142\u202C', 'en', '+15035550142'],
  ['020 7946 0958', 'en-GB', '+442079460958'],
  ['+44 (0)20 7946 0958', 'en-US', '+442079460958'],
  ['0044 20 7946 0958', 'de-DE-u-hc-h23', '+442079460958'],
  ['  ', 'en-US', null],
])('reads phone "%s" in locale %s as %s', (phone, locale, expected) => {
  expect(parseContactInfo({phone}, locale).data?.phone).toBe(expected);
});

it.each(['555-0142', 'call me', '+999 123456789', '5'.repeat(300)])(
  'rejects phone case %#',
  phone => {
    expect(parseContactInfo({phone}).error?.issues).toMatchObject([
      {path: ['phone']},
    ]);
  },
);

it('needs a country code when the locale has no region', () => {
  expect(parseContactInfo({phone: '503 555 0142'}, 'en').success).toBe(false);
});

it('turns line breaks and repeated spaces in a name into single spaces', () => {
  expect(parseContactInfo({name: ' Test\r\n  Rider '}).data?.name).toBe(
    'Test Rider',
  );
});

it.each([
  ['\u202ETest\u200B Rider\u0000', 'Test Rider'],
  ['李', '李'],
  ['علی\u200Cرضا', 'علی\u200Cرضا'],
])('strips invisible characters except joiners, case %#', (name, expected) => {
  expect(parseContactInfo({name}).data?.name).toBe(expected);
});

it.each([
  [' ', 'Enter your name.'],
  ['\u200B', 'Enter your name.'],
  ['\u200D\u3164', 'Enter your name.'],
  ['.', 'Enter your name.'],
  ['x'.repeat(101), 'Use at most 100 characters.'],
])('rejects name case %#', (name, expectedMessage) => {
  const messages = parseContactInfo({name}).error?.issues.map(({message}) =>
    translateValidationMessage(DEFAULT_LOCALE, message),
  );

  expect(messages).toEqual([expectedMessage]);
});

it('groups the digits of a stored phone number', () => {
  expect(formatPhone('+15035550142')).toBe('+1 503 555 0142');
});
