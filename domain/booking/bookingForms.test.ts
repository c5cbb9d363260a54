import {buildBookingDraft} from '../../tests/support/builders/booking';
import {DEFAULT_LOCALE} from '../localization/locale';
import {translateValidationMessage} from '../localization/validationMessage';
import {createBookingFormSchema, selectPeriodDate} from './bookingForms';

const formSchema = createBookingFormSchema('organizer@example.com');

it('omits the organizer from a pasted list', () => {
  const draft = formSchema.parse({
    ...buildBookingDraft({quantity: 2}),
    riderEmails: 'Organizer@example.com, one@example.com',
  });

  expect(draft.riderEmails).toEqual(['one@example.com']);
});

it('states the required quantity in the error', () => {
  const {error} = formSchema.safeParse({
    ...buildBookingDraft({quantity: 2}),
    riderEmails: 'one@example.com, two@example.com',
  });

  expect(
    translateValidationMessage(DEFAULT_LOCALE, error!.issues[0]!.message),
  ).toBe('You and 2 riders need 3 bikes. Add bikes or remove riders.');
});

it.each([
  [
    'ends the range on a later date',
    '',
    '2027-05-17',
    ['2027-05-15', '2027-05-17'],
  ],
  [
    'restarts the range on an earlier date',
    '',
    '2027-05-12',
    ['2027-05-12', ''],
  ],
  ['restarts a complete range', '2027-05-17', '2027-05-20', ['2027-05-20', '']],
])(
  '%s',
  (_title, endDate, selectedDate, [expectedStartDate, expectedEndDate]) => {
    const period = selectPeriodDate(
      {kind: 'multi_day', startDate: '2027-05-15', endDate},
      selectedDate,
    );

    expect(period).toMatchObject({
      startDate: expectedStartDate,
      endDate: expectedEndDate,
    });
  },
);
