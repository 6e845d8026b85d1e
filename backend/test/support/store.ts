import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { readConfig } from '../../app/core/config.ts';
import { openStore } from '../../app/db/store.ts';
import { buildServer } from '../../app/routers/server.ts';
import { closeContext, openContext } from '../../app/services/context.ts';

/** Set in the `backend-postgres` project only. */
export const postgresUrl = process.env.POSTGRES_UNDER_TEST;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

// Each helper cleans up after the running test; a suite that shares one passes its own `cleanUp`.

export function scratchDir(cleanUp = onTestFinished) {
  const dir = mkdtempSync(join(tmpdir(), 'kvartal-test-'));
  cleanUp(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** The configuration of an empty catalogue on the database under test. */
export async function emptyConfig(environment = {}, cleanUp = onTestFinished) {
  const settings = { KVARTAL_LOG_LEVEL: 'silent', KVARTAL_RATE_LIMITS: 'off', ...environment };
  if (postgresUrl) {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name}`);
    cleanUp(() => administer(`drop database ${name} with (force)`));
    settings.DATABASE_URL = new URL(`/${name}`, postgresUrl).href;
  }
  return readConfig(scratchDir(cleanUp), settings);
}

export async function emptyStore(cleanUp = onTestFinished) {
  const store = await openStore(await emptyConfig({}, cleanUp));
  cleanUp(() => store.close());
  return store;
}

export async function startServer(config, cleanUp = onTestFinished) {
  const context = await openContext(config ?? (await emptyConfig({}, cleanUp)));
  const app = buildServer(context);
  cleanUp(async () => {
    await app.close();
    await closeContext(context);
  });
  return { app, context, store: context.store };
}
