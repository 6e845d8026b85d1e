import { z } from 'zod';
import { instantSchema } from './history.ts';
import { listingSummarySchema } from './listing.ts';
import { typedText } from './typed-text.ts';

export const reportReasonSchema = z.enum([
  'sold',
  'wrongPrice',
  'fake',
  'agentAsOwner',
  'notSameHome',
  'other',
]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportInputSchema = z.object({
  reason: reportReasonSchema,
  note: typedText(1000).default(''),
});
export type ReportInput = z.input<typeof reportInputSchema>;

export const reportSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  reason: reportReasonSchema,
  note: z.string(),
  state: z.enum(['open', 'resolved']),
  createdAt: instantSchema,
});
export type ListingReport = z.infer<typeof reportSchema>;

export const queuedReportSchema = reportSchema.extend({ listing: listingSummarySchema });
export type QueuedReport = z.infer<typeof queuedReportSchema>;

export const splitSchema = z.object({
  listingId: z.string().describe('The listing that now has the offer'),
});
export type Split = z.infer<typeof splitSchema>;

/** `unhide` undoes `hide`, and `reopen` undoes `dismiss`. */
export const MODERATOR_ACTIONS = ['hide', 'dismiss', 'unhide', 'reopen'] as const;
export type ModeratorAction = (typeof MODERATOR_ACTIONS)[number];

/** The most reports, or hidden listings, that one call gives. */
export const QUEUE_LENGTH = 200;

export const shownReportsSchema = z.object({
  reportIds: z
    .array(typedText(100))
    .max(QUEUE_LENGTH)
    .optional()
    .describe('The reports that the moderator saw'),
});
