import {render, screen, userEvent} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {AccessibilityInfo} from 'react-native';
import {buildLocale} from '../../../../tests/support/builders/locale';
import {LocaleContext} from '../../../components/useLocale';
import {BookingCalendar} from './BookingCalendar';

function renderCalendar(languageTag: string) {
  render(
    <LocaleContext value={buildLocale(languageTag)}>
      <BookingCalendar
        period={{kind: 'full_day', startDate: ''}}
        startDateRange={{minDate: '2027-05-10', maxDate: '2027-06-20'}}
        onChange={noop}
      />
    </LocaleContext>,
  );
}

function getButton(name: string) {
  return screen.getByRole('button', {name});
}

it.each([
  ['de-DE', 'Mo. Di. Mi. Do. Fr. Sa. So.'],
  ['en-US', 'Sun Mon Tue Wed Thu Fri Sat'],
])('lists the weekdays of %s as %s', (languageTag, expectedNames) => {
  renderCalendar(languageTag);

  const names = screen
    .getAllByText(/^\D{3}$/, {includeHiddenElements: true})
    .map(({props}) => props.children);

  expect(names.join(' ')).toBe(expectedNames);
});

it('shows the title and the days of the next month', async () => {
  renderCalendar('fr-FR');

  await userEvent.press(getButton('Mois suivant'));

  expect(screen.getByRole('heading')).toHaveTextContent('Juin 2027');
  expect(getButton('mar. 15 juin')).toBeEnabled();
});

it('announces a month change only in the language of the locale', async () => {
  const announce = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();
  renderCalendar('de-DE');

  await userEvent.press(getButton('Nächster Monat'));

  expect(announce.mock.calls).toEqual([['Juni 2027']]);
});

it('disables each arrow at its end of startDateRange', async () => {
  renderCalendar('en-US');
  expect(getButton('Previous month')).toBeDisabled();

  await userEvent.press(getButton('Next month'));

  expect(getButton('Next month')).toBeDisabled();
});
