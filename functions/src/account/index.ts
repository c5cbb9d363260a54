import {defineCallable} from '../core/callable';
import {defineCreationTrigger, defineUpdateTrigger} from '../core/triggers';
import {applyIdReview, applyPendingIdReviews} from './applyIdReview';
import {completeSafetyWalkthrough} from './completeSafetyWalkthrough';
import {deleteAccount} from './deleteAccount';
import {eraseAccount, retryAccountDeletions} from './eraseAccount';
import {signAgreement} from './signAgreement';
import {submitIdCheck} from './submitIdCheck';

export const accountFunctions = {
  signAgreement: defineCallable('signAgreement', signAgreement),
  completeSafetyWalkthrough: defineCallable(
    'completeSafetyWalkthrough',
    completeSafetyWalkthrough,
  ),
  submitIdCheck: defineCallable('submitIdCheck', submitIdCheck),
  applyIdReview: defineUpdateTrigger('idChecks', applyIdReview),
  deleteAccount: defineCallable('deleteAccount', deleteAccount),
  eraseAccount: defineCreationTrigger('accountDeletions', eraseAccount),
};

export const accountJobs = {applyPendingIdReviews, retryAccountDeletions};
