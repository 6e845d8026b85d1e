import { z } from 'zod';
import { instantSchema } from './history.ts';
import { listingSummarySchema } from './listing.ts';
import { typedText } from './typed-text.ts';

export const reportReasonSchema = z.enum(['sold', 'wrongPrice', 'fake', 'agentAsOwner', 'other']);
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
