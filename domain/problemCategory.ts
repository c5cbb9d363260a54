import type {ProblemCategory} from './schemas/support';

const PROBLEM_CATEGORY_LABELS: Record<ProblemCategory, string> = {
  brakes: 'Brakes',
  tires: 'Tires',
  gears: 'Chain or gears',
  battery: 'Battery or motor',
  lock: 'Lock',
  lights: 'Lights',
  seat: 'Seat',
  other: 'Something else',
};

export function formatProblemCategory(category: ProblemCategory): string {
  return PROBLEM_CATEGORY_LABELS[category];
}
