import {MAX_CODE_ATTEMPT_COUNT} from '../../../domain/account/emailCode';
import type {CodeSubmission} from '../../../domain/callables/auth';
import type {Refusal} from '../../../domain/callables/refusals';
import {runContendedTransaction} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {type CodeScope, getCodeRecordRef} from '../data/users';
import {hashCode} from './sendEmailCode';

/**
 * Throws unless `code` is valid for `scope`. Only the `requestId` that redeemed a
 * code can redeem it again, which lets the app retry after a lost reply.
 */
export async function redeemEmailCode(
  dependencies: Dependencies,
  scope: CodeScope,
  {code, requestId}: CodeSubmission,
): Promise<void> {
  const {configuration, firestore, getCurrentTimeMs} = dependencies;
  const recordRef = getCodeRecordRef(firestore, scope);
  const submittedHash = hashCode(configuration, scope, code);

  // The refusal is returned because a throw would roll back failedAttemptCount.
  const refusal = await runContendedTransaction<Refusal | null>(
    dependencies,
    recordRef.path,
    async transaction => {
      const record = (await transaction.get(recordRef)).data();
      const unexpiredCodes = record?.codes.filter(
        ({expiresAt}) => expiresAt > getCurrentTimeMs(),
      );
      if (!record || !unexpiredCodes?.length) {
        return {reason: 'code_expired'};
      }
      if (record.failedAttemptCount >= MAX_CODE_ATTEMPT_COUNT) {
        return {reason: 'code_void'};
      }

      const match = unexpiredCodes.find(({hash}) => hash === submittedHash);
      if (!match) {
        const failedAttemptCount = record.failedAttemptCount + 1;
        const remainingCount = MAX_CODE_ATTEMPT_COUNT - failedAttemptCount;
        transaction.update(recordRef, {failedAttemptCount});
        return remainingCount > 0
          ? {reason: 'code_incorrect', remainingCount}
          : {reason: 'code_void'};
      }
      if (
        match.redeemedByRequestId !== null &&
        match.redeemedByRequestId !== requestId
      ) {
        return {reason: 'code_used'};
      }
      transaction.update(recordRef, {
        codes: [{...match, redeemedByRequestId: requestId}],
      });
      return null;
    },
  );

  if (refusal) {
    throw createRequestError(
      refusal.reason,
      `Code for ${scope.email} refused: ${refusal.reason}`,
      refusal,
    );
  }
}
