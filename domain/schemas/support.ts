import {z} from 'zod';
import {encodeValidationMessage} from '../localization/validationMessage';
import {
  defaultToNull,
  externalIdSchema,
  idSchema,
  instantSchema,
} from './common';

export const problemCategorySchema = z.enum(
  ['brakes', 'tires', 'gears', 'battery', 'lock', 'lights', 'seat', 'other'],
  encodeValidationMessage('validation.problemCategoryRequired'),
);
export type ProblemCategory = z.infer<typeof problemCategorySchema>;

/** `problemReports/{reportId}` */
export const problemReportSchema = z.object({
  id: idSchema,
  userId: idSchema,
  operatorId: externalIdSchema,
  fleetId: externalIdSchema,
  fleetName: z.string(),
  bikeId: externalIdSchema,
  bikeCode: z.string(),
  /** Null for a report made from the Bike Sheet. */
  rideId: defaultToNull(idSchema),
  category: problemCategorySchema,
  /** True for a feedback note without issue tags, whose `category` is `other`. */
  isNote: z.boolean().optional(),
  text: z.string(),
  /** For the operator's mail, when the server wrote `text` in the rider's language. */
  englishText: z.string().optional(),
  photoUrl: defaultToNull(z.string()),
  state: z.enum(['sent', 'forwarded', 'resolved']),
  createdAt: instantSchema,
  /** When the operator's mail is next queued; null while none is due. */
  nextForwardAt: defaultToNull(instantSchema),
  forwardedAt: defaultToNull(instantSchema),
  /** Set by the trigger that notifies the rider. */
  resolvedAt: defaultToNull(instantSchema),
});
export type ProblemReport = z.infer<typeof problemReportSchema>;

/** `feedback/{rideId}` */
export const feedbackSchema = z.object({
  rideId: idSchema,
  userId: idSchema,
  fleetId: externalIdSchema,
  bikeId: externalIdSchema,
  stars: z
    .number()
    .int()
    .min(1, encodeValidationMessage('validation.starsRequired'))
    .max(5),
  tags: z
    .array(problemCategorySchema)
    .max(problemCategorySchema.options.length),
  note: z.string(),
  createdAt: instantSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;
