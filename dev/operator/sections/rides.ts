import type {OperatorSection} from '../operatorSection';
import {rideReviewSection} from './rideReviews';
import {simulatedLockSection} from './simulatedLocks';

export const rideSections: OperatorSection[] = [
  rideReviewSection,
  simulatedLockSection,
];
