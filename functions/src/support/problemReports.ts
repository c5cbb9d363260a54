import type {Ride} from '../../../domain/schemas/ride';
import type {ProblemReport} from '../../../domain/schemas/support';
import type {Dependencies} from '../core/dependencies';
import type {Writer} from '../core/firestore';
import {getProblemReportsRef} from '../data/support';

type NewProblemReport = Omit<
  ProblemReport,
  'state' | 'createdAt' | 'nextForwardAt' | 'forwardedAt' | 'resolvedAt'
>;

/** The report is mailed to the operator after `writer` commits. `id` is unique to its cause. */
export function queueProblemReport(
  writer: Writer,
  {firestore, getCurrentTimeMs}: Dependencies,
  report: NewProblemReport,
): void {
  const nowMs = getCurrentTimeMs();
  writer.set(getProblemReportsRef(firestore).doc(report.id), {
    ...report,
    state: 'sent',
    createdAt: nowMs,
    nextForwardAt: nowMs,
    forwardedAt: null,
    resolvedAt: null,
  });
}

/** Reports a problem with the bike of `ride`. */
export function queueRideProblemReport(
  writer: Writer,
  dependencies: Dependencies,
  ride: Ride,
  problem: Pick<
    ProblemReport,
    'id' | 'category' | 'isNote' | 'text' | 'englishText'
  >,
): void {
  queueProblemReport(writer, dependencies, {
    ...problem,
    userId: ride.userId,
    operatorId: ride.operator.id,
    fleetId: ride.fleetId,
    fleetName: ride.fleetName,
    bikeId: ride.bikeId,
    bikeCode: ride.bikeCode,
    rideId: ride.id,
    photoUrl: null,
  });
}
