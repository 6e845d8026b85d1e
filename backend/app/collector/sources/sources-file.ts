import { dirname, resolve } from 'node:path';
import { sellerKindSchema } from '@kvartal/shared';
import { z } from 'zod';
import { readJsonFile } from '../../core/json-file.ts';
import { OperatorError } from '../../core/operator-error.ts';
import { FEED_FORMATS, loadMapping, type ReadingOptions } from '../reading/index.ts';
import { fetchSettingsSchema, type FetchSettings } from './fetch-settings.ts';
import { lastDueTime } from './schedule.ts';
import { sourceNameSchema } from './source-name.ts';

const VARIABLE = /\$\{(\w+)\}/g;

function isSchedule(pattern: string): boolean {
  try {
    return lastDueTime(pattern, Date.now()) > 0;
  } catch {
    return false;
  }
}

const sourceSchema = fetchSettingsSchema
  .extend({
    name: sourceNameSchema,
    files: z.array(z.string().min(1)).default([]),
    urls: z
      .array(z.string().regex(/^(https?:\/\/|\$\{)/i, 'must start with http:// or https://'))
      .default([]),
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
  .refine(({ files, urls }) => files.length + urls.length > 0, 'needs "files" or "urls"');

const sourcesFileSchema = z.strictObject({
  schedule: z
    .string()
    .refine(isSchedule, 'must be a cron pattern, such as "0 4 * * *"')
    .default('0 4 * * *'),
  sources: z
    .array(sourceSchema)
    .refine(
      (sources) => new Set(sources.map(({ name }) => name)).size === sources.length,
      'has two sources with one name',
    ),
});

export interface Source {
  name: string;
  locations: string[];
  fetching: FetchSettings;
  reading: ReadingOptions;
}

export interface SourcesFile {
  path: string;
  schedule: string;
  sources: Source[];
}

async function prepare(
  entry: z.infer<typeof sourceSchema>,
  folder: string,
  environment: NodeJS.ProcessEnv,
): Promise<Source> {
  const {
    name,
    files,
    urls,
    format,
    mapping,
    encoding,
    linkTemplate,
    defaultSellerType,
    pricesAreTotals,
    ...fetching
  } = entry;
  const withSecrets = (text: string) =>
    text.replace(VARIABLE, (_, variable: string) => {
      const secret = environment[variable];
      if (!secret)
        throw new OperatorError(`source "${name}" needs the environment variable ${variable}`);
      return secret;
    });
  const headers = Object.entries(fetching.headers).map(
    ([header, value]) => [header.toLowerCase(), withSecrets(value)] as const,
  );
  return {
    name,
    locations: [...files.map((file) => resolve(folder, file)), ...urls.map(withSecrets)],
    fetching: { ...fetching, headers: Object.fromEntries(headers) },
    reading: {
      format,
      encoding,
      linkTemplate,
      defaultSellerType,
      pricesAreTotals,
      mapping: mapping ? await loadMapping(resolve(folder, mapping)) : undefined,
    },
  };
}

/** Checks everything that can be checked before a run: the file, its mappings and its secrets. */
export async function loadSourcesFile(
  path: string,
  environment = process.env,
): Promise<SourcesFile> {
  const { schedule, sources } = await readJsonFile(path, sourcesFileSchema);
  const prepared = sources.map((entry) => prepare(entry, dirname(path), environment));
  return { path: resolve(path), schedule, sources: await Promise.all(prepared) };
}
