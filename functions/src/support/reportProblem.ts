import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {getLenientBikeRef} from '../data/fleets';
import {loadUploadedPhotoPath} from '../data/photos';
import {getProblemReportsRef} from '../data/support';
import {loadUser} from '../data/users';
import {loadFleet} from '../fleets/loadDocuments';
import {queueProblemReport} from './problemReports';

/** A repeated `requestId` files no second report: edited content replaces the first and is forwarded again. */
export async function reportProblem(
  dependencies: Dependencies,
  userId: string,
  input: CallableInput<'reportProblem'>,
): Promise<CallableOutput<'reportProblem'>> {
  const {firestore} = dependencies;
  const {requestId, fleetId, bikeId, category, text, photoId} = input;
  const fleet = await loadFleet(dependencies, userId, fleetId);
  const bike = (await getLenientBikeRef(firestore, input).get()).data();
  if (!bike) {
    throw createRequestError(
      'bike_not_found',
      `No bike ${bikeId} in fleet ${fleetId}`,
    );
  }
  const newPhotoUrl =
    photoId &&
    (await loadUploadedPhotoPath(firestore, userId, photoId, 'problem'));

  const reportId = deriveDocumentId('problemReport', userId, requestId);
  const reportRef = getProblemReportsRef(firestore).doc(reportId);
  await runTransaction(firestore, async transaction => {
    // A report that commits after the account's deletion would never be erased.
    await loadUser(firestore, userId, transaction);
    const storedReport = (await transaction.get(reportRef)).data();
    const photoUrl = newPhotoUrl ?? storedReport?.photoUrl ?? null;
    if (
      storedReport?.category === category &&
      storedReport.text === text &&
      storedReport.photoUrl === photoUrl
    ) {
      return;
    }
    await consumeRateLimit(
      transaction,
      dependencies,
      'ticketsAndReports',
      userId,
    );
    queueProblemReport(transaction, dependencies, {
      id: reportId,
      userId,
      operatorId: fleet.operatorId,
      fleetId,
      fleetName: fleet.name,
      bikeId,
      bikeCode: bike.qrCode,
      rideId: null,
      category,
      text,
      photoUrl,
    });
  });
  return {reportId};
}
