import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {Ride} from '../../../domain/schemas/ride';
import {
  type ProblemReport,
  problemReportSchema,
} from '../../../domain/schemas/support';
import {HOUR_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {getTypedCollection, type Writer} from '../core/firestore';

const REJECTION_RETRY_DELAY_MS = HOUR_MS;

type NewProblemReport = Omit<
  ProblemReport,
  'state' | 'createdAt' | 'nextForwardAt' | 'forwardedAt' | 'resolvedAt'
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
export async function recordReportDelivery(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  reportId: string,
  isAccepted: boolean,
): Promise<void> {
  const reportRef = getProblemReportsRef(firestore).doc(reportId);
  const report = (await transaction.get(reportRef)).data();
  if (report?.state !== 'sent') {
    return;
  }
  const nowMs = getCurrentTimeMs();
  transaction.update(
    reportRef,
    isAccepted
      ? {state: 'forwarded', forwardedAt: nowMs}
      : {nextForwardAt: nowMs + REJECTION_RETRY_DELAY_MS},
  );
}
