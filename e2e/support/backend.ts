import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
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
