import {DEFAULT_LOCALE} from '../localization/locale';
import {translateValidationMessage} from '../localization/validationMessage';
import {emailListSchema} from './emailList';

it.each([
  'one@example.com,two@example.com',
  'one@example.com; two@example.com;',
  ' One@Example.com\ttwo@example.com ',
  'one@example.com\r\n\r\ntwo@example.com.',
  'Rider One <one@example.com>, Rider Two <two@example.com>',
  '"One, Rider" <one@example.com>; Two, Rider <two@example.com>',
  'one@example.com, Rider Two<two@example.com>',
  "mailto:one@example.com 'two@example.com'",
  'one@example.com two@example.com ONE@example.com',
])('reads two addresses from %j', text => {
  expect(emailListSchema.parse(text)).toEqual([
    'one@example.com',
    'two@example.com',
  ]);
});

it('reads no address from blank text', () => {
  expect(emailListSchema.parse(' ,\n')).toEqual([]);
});

it.each([
  ['one@example.com, two@example', '“two@example” isn’t an email address.'],
  ['two.example.com', '“two.example.com” isn’t an email address.'],
  ['x'.repeat(2001), 'Use at most 2,000 characters.'],
])('rejects invalid text, case %#', (text, expectedMessage) => {
  const {message} = emailListSchema.safeParse(text).error!.issues[0]!;

  expect(translateValidationMessage(DEFAULT_LOCALE, message)).toBe(
    expectedMessage,
  );
});
