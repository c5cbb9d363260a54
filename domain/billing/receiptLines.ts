import {formatMoney} from '../localization/format';
import type {Pricing} from '../schemas/fleet';
import type {ReceiptLine} from '../schemas/receipt';
import type {RideCost} from './rideCost';

/** The lines sum to `costCents`. */
export function getRideCostLines(
  {unlockFeeCents, perMinuteCents}: Pricing,
  {billableMinutes, uncappedCents, costCents}: RideCost,
  currency: string,
  timeLabel = 'Ride time',
): ReceiptLine[] {
  const lines: ReceiptLine[] = [];
  if (unlockFeeCents > 0) {
    lines.push({label: 'Unlock fee', cents: unlockFeeCents});
  }
  lines.push({
    label: timeLabel,
    detail: `${billableMinutes} min × ${formatMoney(perMinuteCents, currency)}`,
    cents: billableMinutes * perMinuteCents,
  });
  if (costCents < uncappedCents) {
    lines.push({
      label: 'Daily cap',
      detail: `${formatMoney(costCents, currency)} (capped from ${formatMoney(uncappedCents, currency)})`,
      cents: costCents - uncappedCents,
    });
  }
  return lines;
}
