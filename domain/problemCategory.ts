import type {ProblemCategory} from './schemas/support';

const PROBLEM_CATEGORY_LABELS: Record<ProblemCategory, string> = {
  brakes: 'Brakes',
  tires: 'Tires',
  gears: 'Gears',
  battery: 'Battery',
  lock: 'Lock',
  lights: 'Lights',
  seat: 'Seat',
  other: 'Other',
};

export function formatProblemCategory(category: ProblemCategory): string {
  return PROBLEM_CATEGORY_LABELS[category];
}
