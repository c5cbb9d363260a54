import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits';

export const accountCallables = {
  signAgreement: {
    input: z.object({
      version: z.string().max(20),
      signedName: z
        .string()
        .trim()
        .min(1, 'Type your full name to sign.')
        .max(MAX_NAME_LENGTH, 'Use at most 100 characters.'),
    }),
    output: z.void(),
  },
};

export type AccountRefusalReason = 'agreement_outdated';
