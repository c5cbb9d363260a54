import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {Ride} from '../../../domain/schemas/ride';
import {
  type ProblemReport,
  problemReportSchema,
} from '../../../domain/schemas/support';
import type {Dependencies} from '../core/dependencies';
import {getTypedCollection, type Writer} from '../core/firestore';

type NewProblemReport = Omit<
  ProblemReport,
  'state' | 'createdAt' | 'forwardedAt' | 'resolvedAt'
>;

export function getProblemReportsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'problemReports', problemReportSchema);
}

/** The report is mailed to the operator after `writer` commits. `id` is unique to its cause. */
export function queueProblemReport(
  writer: Writer,
  {firestore, getCurrentTimeMs}: Dependencies,
  report: NewProblemReport,
): void {
  writer.set(getProblemReportsRef(firestore).doc(report.id), {
    ...report,
    state: 'sent',
    createdAt: getCurrentTimeMs(),
    forwardedAt: null,
    resolvedAt: null,
  });
}

/** Reports a problem with the bike of `ride`. */
export function queueRideProblemReport(
  writer: Writer,
  dependencies: Dependencies,
  ride: Ride,
  problem: Pick<ProblemReport, 'id' | 'category' | 'text'>,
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

/** Reads before it writes, so it precedes every other write of `transaction`. */
export async function markReportForwarded(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  reportId: string,
): Promise<void> {
  const reportRef = getProblemReportsRef(firestore).doc(reportId);
  const report = (await transaction.get(reportRef)).data();
  if (report?.state === 'sent') {
    transaction.update(reportRef, {
      state: 'forwarded',
      forwardedAt: getCurrentTimeMs(),
    });
  }
}
