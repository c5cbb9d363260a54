import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {getBikeRef, loadAccessibleFleet} from '../data/fleets';
import {loadUploadedPhotoPath} from '../data/photos';
import {getProblemReportsRef} from '../data/support';
import {createSupportRequest} from './createSupportRequest';
import {queueProblemReport} from './problemReports';

export async function reportProblem(
  dependencies: Dependencies,
  userId: string,
  input: CallableInput<'reportProblem'>,
): Promise<CallableOutput<'reportProblem'>> {
  const {firestore} = dependencies;
  const {requestId, fleetId, bikeId, category, text, photoId} = input;
  const fleet = await loadAccessibleFleet(firestore, userId, fleetId);
  const bike = (await getBikeRef(firestore, input).get()).data();
  if (!bike) {
    throw createRequestError(
      'bike_not_found',
      `No bike ${bikeId} in fleet ${fleetId}`,
    );
  }
  const photoUrl =
    photoId &&
    (await loadUploadedPhotoPath(firestore, userId, photoId, 'problem'));

  const reportId = deriveDocumentId('problemReport', userId, requestId);
  const reportRef = getProblemReportsRef(firestore).doc(reportId);
  await createSupportRequest(dependencies, userId, reportRef, transaction => {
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
