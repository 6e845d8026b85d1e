import { z } from 'zod';

const link = z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' });

export const pagesSchema = z
  .strictObject({
    /** The first pages of searches. */
    start: z.array(link).default([]),
    sitemaps: z.array(link).default([]),
    /** Sites that may be asked, besides those of `start` and `sitemaps`. */
    origins: z.array(link).default([]),
    /** Of the links in sitemaps and in lists with no markup, only those that hold this are asked for. */
    linksContain: z.string().min(1).optional(),
    /** For a site whose reader does not know how a search is limited by price. */
    priceParameters: z.tuple([z.string().min(1), z.string().min(1)]).optional(),
    secondsBetweenRequests: z.number().min(0).max(300).default(2),
    /** The longest that one walk spends on offers' own pages. The rest wait for the next. */
    offerPageHours: z.number().min(0).max(1000).default(6),
    /** How the site's owner can reach the operator. It is sent in the User-Agent. */
    contact: z
      .string()
      .regex(/^[!-'*-~]{1,200}$/, 'must be a link or an e-mail address')
      .optional(),
  })
  .refine(
    ({ start, sitemaps }) => start.length + sitemaps.length > 0,
    'needs "start" or "sitemaps"',
  );
export type PagesSettings = z.infer<typeof pagesSchema>;
