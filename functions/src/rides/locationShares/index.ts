import {defineCallable} from '../../core/callable';
import {createLocationShare} from './createLocationShare';
import {revokeLocationShare} from './revokeLocationShare';

export const locationShareFunctions = {
  createLocationShare: defineCallable(
    'createLocationShare',
    createLocationShare,
  ),
  revokeLocationShare: defineCallable(
    'revokeLocationShare',
    revokeLocationShare,
  ),
};
