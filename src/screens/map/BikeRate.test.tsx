import {render, screen} from '@testing-library/react-native';
import type {ComponentProps} from 'react';
import {buildBooking} from '../../../tests/support/builders/booking';
import {
  buildOperator,
  buildPricing,
  buildTariff,
} from '../../../tests/support/builders/fleet';
import {buildUser} from '../../../tests/support/builders/user';
import {UserContext} from '../../hooks/useUser';
import {BikeRate} from './BikeRate';

jest.mock('../../hooks/bookings/useOpenBookings', () => ({
  useBookingTime: () => Date.parse('2027-05-15T14:00:00Z'),
}));

function renderRate(props: Partial<ComponentProps<typeof BikeRate>> = {}) {
  render(
    <UserContext value={buildUser()}>
      <BikeRate
        pricing={buildPricing({tariff: buildTariff()})}
        operator={buildOperator()}
        {...props}
      />
    </UserContext>,
  );
}

it("shows a tariff's description with the unlock fee and the cap", () => {
  renderRate();

  expect(screen.getByText('$1 per 15 min')).toBeOnTheScreen();
  expect(
    screen.getByText('$1.00 to unlock · Daily cap $15.00'),
  ).toBeOnTheScreen();
});

it.each([
  [true, 'Includes 20% VAT · Test Operator'],
  [false, 'Test Operator adds 20% VAT'],
])('formats pricesIncludeTax %s as %j', (pricesIncludeTax, expectedText) => {
  renderRate({
    operator: buildOperator({
      taxLabel: 'VAT',
      taxRatePct: 20,
      pricesIncludeTax,
    }),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows "Included" and the late rate for a booking', () => {
  renderRate({booking: buildBooking()});

  expect(screen.getByText('Included')).toBeOnTheScreen();
  expect(
    screen.getByText('Until 17:00 today, then $1 per 15 min'),
  ).toBeOnTheScreen();
});
