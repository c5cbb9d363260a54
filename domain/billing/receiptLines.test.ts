import {buildPricing} from '../../tests/support/builders/fleet';
import {getRideCostLines} from './receiptLines';

it('shows the cap as a deduction, so that the lines sum to the capped cost', () => {
  const cost = {billableMinutes: 80, uncappedCents: 2500, costCents: 1500};

  expect(getRideCostLines(buildPricing(), cost, 'USD')).toEqual([
    {label: 'Unlock fee', cents: 100},
    {label: 'Ride time', detail: '80 min × $0.30', cents: 2400},
    {label: 'Daily cap', detail: '$15.00 (capped from $25.00)', cents: -1000},
  ]);
});

it('omits an unlock fee of zero and a cap that was not reached', () => {
  const cost = {billableMinutes: 10, uncappedCents: 300, costCents: 300};

  expect(
    getRideCostLines(buildPricing({unlockFeeCents: 0}), cost, 'USD'),
  ).toEqual([{label: 'Ride time', detail: '10 min × $0.30', cents: 300}]);
});
