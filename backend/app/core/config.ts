import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const webUrl = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  KVARTAL_RATE_LIMITS: z.enum(['on', 'off']).default('on'),
  KVARTAL_TRUSTED_PROXIES: list
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([]),
  KVARTAL_CORS_ORIGINS: list.pipe(z.array(webUrl)).default([]),
  KVARTAL_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  KVARTAL_APPLE_AUDIENCES: list.default([]),
  KVARTAL_APPLE_KEYS_URL: z.url().default('https://appleid.apple.com/auth/keys'),
  KVARTAL_APPLE_KEY_ID: z.string().optional(),
  KVARTAL_APPLE_KEY_FILE: z.string().optional(),
  KVARTAL_TILE_URL: z
    .string()
    .regex(/^https?:\/\/.*\{z\}/, 'must be a URL with {z}, {x} and {y}')
    .optional(),
  KVARTAL_TILE_ATTRIBUTION: z.string().default(''),
  KVARTAL_PRIVACY_URL: webUrl.optional(),
  KVARTAL_TERMS_URL: webUrl.optional(),
  KVARTAL_CONTACT_URL: z.url({ protocol: /^(https?|mailto)$/ }).optional(),
  KVARTAL_APP_ID: z.string().default('app.kvartal'),
  KVARTAL_APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 capitals and digits')
    .optional(),
  KVARTAL_ANDROID_CERTIFICATES: list
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be SHA-256 fingerprints, with colons'),
      ),
    )
    .default([]),
  // The build puts the web app beside the bundled backend.
  KVARTAL_WEB_DIR: z.string().default(join(import.meta.dirname, 'web')),
});

/** The Sign in with Apple key, with which the server speaks to Apple for the app. */
function appleSigning(env: z.infer<typeof environmentSchema>) {
  const {
    KVARTAL_APPLE_TEAM_ID: teamId,
    KVARTAL_APPLE_KEY_ID: keyId,
    KVARTAL_APPLE_KEY_FILE: file,
  } = env;
  if (!file && !keyId) return null;
  if (!file || !keyId || !teamId)
    throw new OperatorError(
      'Set KVARTAL_APPLE_KEY_FILE, KVARTAL_APPLE_KEY_ID and KVARTAL_APPLE_TEAM_ID together',
    );
  try {
    return { teamId, keyId, key: createPrivateKey(readFileSync(file)) };
  } catch (error) {
    throw new OperatorError(
      `KVARTAL_APPLE_KEY_FILE: ${file} is not a private key that can be read (${String(error)})`,
    );
  }
}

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
    apple: {
      audiences: env.KVARTAL_APPLE_AUDIENCES,
      keysUrl: env.KVARTAL_APPLE_KEYS_URL,
      signing: appleSigning(env),
    },
    phoneApp: {
      id: env.KVARTAL_APP_ID,
      appleTeamId: env.KVARTAL_APPLE_TEAM_ID,
      androidCertificates: env.KVARTAL_ANDROID_CERTIFICATES,
    },
    operatorLinks: {
      privacyUrl: env.KVARTAL_PRIVACY_URL,
      termsUrl: env.KVARTAL_TERMS_URL,
      contactUrl: env.KVARTAL_CONTACT_URL,
    },
    tiles: env.KVARTAL_TILE_URL
      ? { url: env.KVARTAL_TILE_URL, attribution: env.KVARTAL_TILE_ATTRIBUTION }
      : null,
  };
}
