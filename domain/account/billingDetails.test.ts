import {DEFAULT_LOCALE} from '../localization/locale';
import {translateValidationMessage} from '../localization/validationMessage';
import {billingFormSchema, createBillingDetails} from './billingDetails';

const EMPTY_FORM = {name: '', address: '', taxId: ''};

it('normalizes pasted text and keeps the lines of the address', () => {
  const values = billingFormSchema.parse({
    name: ' Test\u00A0 Studio\u200B ',
    address: '1 Test Street \r\n\r\n\tPortland\n',
    taxId: ' ',
  });

  expect(createBillingDetails(values)).toEqual({
    name: 'Test Studio',
    address: '1 Test Street\nPortland',
    taxId: null,
  });
});

it('returns null for an empty form', () => {
  expect(createBillingDetails(billingFormSchema.parse(EMPTY_FORM))).toBeNull();
});

it.each([
  ['name', {taxId: 'DE1'}, 'Enter the name or company to bill.'],
  ['name', {name: 'x'.repeat(101)}, 'Use at most 100 characters.'],
  [
    'address',
    {name: 'x', address: 'x'.repeat(301)},
    'Use at most 300 characters.',
  ],
  ['taxId', {name: 'x', taxId: 'x'.repeat(51)}, 'Use at most 50 characters.'],
])('rejects an invalid %s (case %#)', (field, values, message) => {
  const {error} = billingFormSchema.safeParse({...EMPTY_FORM, ...values});

  expect(
    error?.issues.map(issue => ({
      path: issue.path,
      message: translateValidationMessage(DEFAULT_LOCALE, issue.message),
    })),
  ).toEqual([{path: [field], message}]);
});
