import type {GlobalOptions} from 'firebase-functions/options';
import {FUNCTIONS_REGION} from '../../../domain/region';
import {SECRET_NAMES} from './configuration';

export const FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  secrets: SECRET_NAMES,
} satisfies GlobalOptions;
