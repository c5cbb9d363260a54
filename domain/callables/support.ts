import {z} from 'zod';
import {encodeValidationMessage} from '../localization/validationMessage';
import {defaultToNull, idSchema, textSchema} from '../schemas/common';
import {bikeKeySchema} from '../schemas/fleet';
import {feedbackSchema, problemCategorySchema} from '../schemas/support';
import {hasVisibleText, normalizeLine} from '../schemas/typedText';

const MAX_SUBJECT_LENGTH = 100;

export const feedbackFormSchema = feedbackSchema
  .pick({stars: true, tags: true})
  .extend({note: textSchema});

export const problemFormSchema = z
  .object({category: problemCategorySchema, text: textSchema})
  .refine(({category, text}) => category !== 'other' || hasVisibleText(text), {
    path: ['text'],
    message: encodeValidationMessage('validation.problemTextRequired'),
  });

export const messageFormSchema = z.object({
  body: textSchema.refine(
    hasVisibleText,
    encodeValidationMessage('validation.messageRequired'),
  ),
});

export const ticketFormSchema = z.object({
  subject: z
    .string()
    .overwrite(normalizeLine)
    .refine(
      hasVisibleText,
      encodeValidationMessage('validation.subjectRequired'),
    )
    .max(
      MAX_SUBJECT_LENGTH,
      encodeValidationMessage('validation.tooLong', {
        maxLength: MAX_SUBJECT_LENGTH,
      }),
    ),
  ...messageFormSchema.shape,
});

export const supportCallables = {
  submitFeedback: {
    input: feedbackFormSchema.extend({rideId: idSchema}),
    output: z.void(),
  },
  reportProblem: {
    input: problemFormSchema.safeExtend({
      ...bikeKeySchema.shape,
      requestId: idSchema,
      photoId: defaultToNull(idSchema),
    }),
    output: z.object({reportId: idSchema}),
  },
  createTicket: {
    input: ticketFormSchema.extend({
      requestId: idSchema,
      rideId: defaultToNull(idSchema),
      bookingId: defaultToNull(idSchema),
    }),
    output: z.object({ticketId: idSchema}),
  },
  addTicketMessage: {
    input: messageFormSchema.extend({requestId: idSchema, ticketId: idSchema}),
    output: z.void(),
  },
};

export type SupportRefusalReason =
  'bike_not_found' | 'ticket_not_found' | 'ride_not_ended';
