import { dirname, resolve } from 'node:path';
import { sellerKindSchema } from '@kvartal/shared';
import { z } from 'zod';
import { readJsonFile } from '../../core/json-file.ts';
import { OperatorError } from '../../core/operator-error.ts';
import { sourceKey } from '../../core/source-name.ts';
import { FEED_FORMATS, loadMapping, type ReadingOptions } from '../formats/index.ts';
import { commandFetcher } from './command.ts';
import { fetchSettingsSchema, type FetchSettings } from './fetch-settings.ts';
import { feedFetcher } from './inputs.ts';
import { parseLink } from './link.ts';
import { pagesFetcher, pagesSchema } from './pages/index.ts';
import { lastDueTime } from '../../core/schedule.ts';
import type { Fetcher } from './snapshot.ts';
import { sourceNameSchema } from './source-name.ts';

const VARIABLE = /\$\{(\w+)\}/g;
const CREDENTIALS = /(?<=\/\/)[^/]*@/;

function isSchedule(pattern: string): boolean {
  try {
    return lastDueTime(pattern, Date.now()) > 0;
  } catch {
    return false;
  }
}

const scheduleSchema = z.string().refine(isSchedule, 'must be a cron pattern, such as "0 4 * * *"');

const sourceSchema = fetchSettingsSchema
  .extend({
    name: sourceNameSchema,
    site: sourceNameSchema.optional(),
    schedule: scheduleSchema.optional(),
    partial: z.boolean().optional(),
    staleAfterDays: z.int().min(1).max(3650).optional(),
    files: z.array(z.string().min(1)).default([]),
    urls: z
      .array(z.string().regex(/^(https?:\/\/|\$\{)/i, 'must start with http:// or https://'))
      .default([]),
    pages: pagesSchema.optional(),
    command: z
      .tuple([z.string().min(1)], z.string(), 'must be a list: the program, then its arguments')
      .optional(),
    timeLimitMinutes: z.number().positive().max(10_080).default(360),
    format: z.enum(FEED_FORMATS).optional(),
    mapping: z.string().optional(),
    encoding: z.string().optional(),
    linkTemplate: z
      .string()
      .regex(/^https?:\/\/.*\{id\}/, 'must be a link that holds {id}')
      .optional(),
    defaultSellerType: sellerKindSchema.optional(),
    pricesAreTotals: z.boolean().optional(),
  })
  .refine(
    ({ files, urls, pages, command }) =>
      [files.length + urls.length, pages, command].filter(Boolean).length === 1,
    'needs "files" or "urls", or else one of "pages" and "command"',
  )
  .refine(
    ({ pages, format, mapping, encoding, paging }) =>
      !pages || !(format ?? mapping ?? encoding ?? paging),
    'with "pages" takes no "format", "mapping", "encoding" or "paging"',
  )
  .refine(
    ({ pages, headers }) =>
      !pages || !Object.keys(headers).some((name) => /^user-agent$/i.test(name)),
    'with "pages" always gives its own name as the User-Agent; "contact" adds to it',
  );
type Entry = z.infer<typeof sourceSchema>;

const sourcesFileSchema = z.strictObject({
  schedule: scheduleSchema.default('0 4 * * *'),
  sources: z
    .array(sourceSchema)
    .refine(
      (sources) => new Set(sources.map(({ name }) => sourceKey(name))).size === sources.length,
      'has two sources with one name',
    ),
});

export interface Source extends Pick<Entry, 'name' | 'site' | 'partial' | 'staleAfterDays'> {
  /** A cron pattern. */
  schedule: string;
  fetch: Fetcher;
  reading: ReadingOptions;
}

export interface SourcesFile {
  path: string;
  /** Of the sources that have none of their own. */
  schedule: string;
  sources: Source[];
}

/** `folder` is the file's own, which its paths are relative to. */
function fetcherOf(entry: Entry, folder: string, environment: NodeJS.ProcessEnv): Fetcher {
  const withSecrets = (text: string, encode = (secret: string) => secret) =>
    text.replace(VARIABLE, (_, variable: string) => {
      const secret = environment[variable];
      if (secret) return encode(secret);
      throw new OperatorError(`source "${entry.name}" needs the environment variable ${variable}`);
    });
  const linkOf = (written: string) =>
    parseLink(
      withSecrets(written.replace(CREDENTIALS, (part) => withSecrets(part, encodeURIComponent))),
      written,
    );
  const headers = Object.entries(entry.headers).map(
    ([header, value]) => [header.toLowerCase(), withSecrets(value)] as const,
  );
  const settings: FetchSettings = { ...entry, headers: Object.fromEntries(headers) };
  if (entry.pages) return pagesFetcher(entry.pages, settings);
  const { command } = entry;
  if (command) return commandFetcher({ ...entry, command, workingFolder: folder, environment });
  return feedFetcher(
    [...entry.files.map((file) => resolve(folder, file)), ...entry.urls.map(linkOf)],
    settings,
  );
}

async function readingOf(entry: Entry, folder: string): Promise<ReadingOptions> {
  const { format, encoding, linkTemplate, defaultSellerType, pricesAreTotals } = entry;
  const mapping = entry.mapping ? await loadMapping(resolve(folder, entry.mapping)) : undefined;
  return { format, encoding, linkTemplate, defaultSellerType, pricesAreTotals, mapping };
}

/** Checks everything that can be checked before a run: the file, its mappings and its secrets. */
export async function loadSourcesFile(
  path: string,
  environment = process.env,
): Promise<SourcesFile> {
  const { schedule, sources } = await readJsonFile(path, sourcesFileSchema);
  const folder = dirname(path);
  const prepared = sources.map(async (entry) => ({
    name: entry.name,
    site: entry.site,
    partial: entry.partial,
    staleAfterDays: entry.staleAfterDays,
    schedule: entry.schedule ?? schedule,
    fetch: fetcherOf(entry, folder, environment),
    reading: await readingOf(entry, folder),
  }));
  return { path: resolve(path), schedule, sources: await Promise.all(prepared) };
}
