import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { kvartal, spawnServer } from '../../backend/test/support/command.ts';
import { jsonLines } from '../../backend/test/support/stock.ts';

/** The real server, in a folder of its own unless given one. */
export async function startBackend(args, keptDir = undefined) {
  const dataDir = keptDir ?? mkdtempSync(join(tmpdir(), 'kvartal-e2e-'));
  const server = await spawnServer({ dataDir }, ...args);

  return {
    url: server.url,
    dataDir,
    /** Imports `offers`, in our own format, as the whole stock of `source`. */
    async importOffers(source, offers, at = new Date().toISOString()) {
      const file = join(dataDir, `${source}.jsonl`);
      writeFileSync(file, jsonLines(offers));
      await kvartal({ dataDir }, 'import', file, '--source', source, '--at', at);
    },
    async stop() {
      await server.stop();
      if (!keptDir) rmSync(dataDir, { recursive: true });
    },
  };
}

/** A server that holds just these offers, once `forSale` of them can be found. */
export async function startBackendWith(offers, forSale) {
  const backend = await startBackend(['serve']);
  await backend.importOffers('portal', offers);
  await expect
    .poll(async () => (await (await fetch(`${backend.url}/listings/count`)).json()).total)
    .toBe(forSale);
  return backend;
}
