import { join, resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  KVARTAL_RATE_LIMITS: z.enum(['on', 'off']).default('on'),
  KVARTAL_TRUSTED_PROXIES: list
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([]),
  KVARTAL_CORS_ORIGINS: list.pipe(z.array(z.url({ protocol: /^https?$/ }))).default([]),
  KVARTAL_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  KVARTAL_APPLE_AUDIENCES: list.default([]),
  KVARTAL_APPLE_KEYS_URL: z.url().default('https://appleid.apple.com/auth/keys'),
  KVARTAL_TILE_URL: z
    .string()
    .regex(/^https?:\/\/.*\{z\}/, 'must be a URL with {z}, {x} and {y}')
    .optional(),
  KVARTAL_TILE_ATTRIBUTION: z.string().default(''),
  // The build puts the web app beside the bundled backend.
  KVARTAL_WEB_DIR: z.string().default(join(import.meta.dirname, 'web')),
});

export type Config = ReturnType<typeof readConfig>;

export function readConfig(dataDir: string, environment: NodeJS.ProcessEnv = process.env) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(
      error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('; '),
    );
  }
  return {
    dataDir: resolve(dataDir),
    webDir: resolve(env.KVARTAL_WEB_DIR),
    databaseUrl: env.DATABASE_URL,
    rateLimits: env.KVARTAL_RATE_LIMITS === 'on',
    trustedProxies: env.KVARTAL_TRUSTED_PROXIES,
    corsOrigins: env.KVARTAL_CORS_ORIGINS,
    logLevel: env.KVARTAL_LOG_LEVEL,
    apple: { audiences: env.KVARTAL_APPLE_AUDIENCES, keysUrl: env.KVARTAL_APPLE_KEYS_URL },
    tiles: env.KVARTAL_TILE_URL
      ? { url: env.KVARTAL_TILE_URL, attribution: env.KVARTAL_TILE_ATTRIBUTION }
      : null,
  };
}
