import {defineCallable} from '../core/callable';
import {signAgreement} from './signAgreement';

export const accountFunctions = {
  signAgreement: defineCallable('signAgreement', signAgreement),
};

export const accountJobs = {};
