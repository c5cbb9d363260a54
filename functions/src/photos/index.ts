import {defineCallable} from '../core/callable';
import {uploadPhoto} from './uploadPhoto';

export const photoFunctions = {
  uploadPhoto: defineCallable('uploadPhoto', uploadPhoto),
};
