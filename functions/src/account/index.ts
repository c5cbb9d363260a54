import {defineCallable} from '../core/callable';
import {completeSafetyWalkthrough} from './completeSafetyWalkthrough';
import {signAgreement} from './signAgreement';

export const accountFunctions = {
  signAgreement: defineCallable('signAgreement', signAgreement),
  completeSafetyWalkthrough: defineCallable(
    'completeSafetyWalkthrough',
    completeSafetyWalkthrough,
  ),
};

export const accountJobs = {};
