import {defineCallable, definePublicCallable} from '../core/callable';
import {confirmEmailChange} from './confirmEmailChange';
import {requestEmailChange} from './requestEmailChange';
import {requestSignInCode} from './requestSignInCode';
import {verifySignInCode} from './verifySignInCode';

export const authFunctions = {
  requestSignInCode: definePublicCallable(
    'requestSignInCode',
    requestSignInCode,
  ),
  verifySignInCode: definePublicCallable('verifySignInCode', verifySignInCode),
  requestEmailChange: defineCallable('requestEmailChange', requestEmailChange),
  confirmEmailChange: defineCallable('confirmEmailChange', confirmEmailChange),
};
