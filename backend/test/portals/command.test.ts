import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { flats, jsonLines } from '../support/stock.ts';
import { catalogueOf } from './site.ts';

const node = (script, ...args) => [process.execPath, '-e', script, ...args];
const PRINT = 'process.stdout.write(process.argv[1]);';

describe('a command', () => {
  test('gives the offers that it prints, and its arguments meet no shell', async () => {
    const [flat] = flats(1);
    const lines = jsonLines([{ ...flat, id: '$(echo x); `y` *' }]);
    const { collect, prices } = await catalogueOf({ command: node(PRINT, lines) });
    expect(await collect()).toMatchObject({ status: 'applied' });
    expect(await prices()).toEqual({ '$(echo x); `y` *': flat.price });
  });

  test.each([
    [
      {
        command: node(
          `${PRINT} console.error("no luck"); process.exitCode = 3`,
          jsonLines(flats(2)),
        ),
      },
      'exited with 3: no luck',
    ],
    [{ command: ['kvartal-no-such-collector'] }, 'was not found'],
    [{ command: node('console.log("x".repeat(5000))'), maxDownloadMb: 0.001 }, 'printed over'],
    [{ command: node('process.kill(process.pid, "SIGKILL")') }, 'ended by SIGKILL'],
  ])('fails the run and applies nothing: %#', async (entry, cause) => {
    const { collect, prices } = await catalogueOf(entry);
    expect(await collect()).toMatchObject({
      status: 'failed',
      error: expect.stringContaining(cause),
    });
    expect(await prices()).toEqual({});
  });

  test('is stopped at its time limit, with what it has started', async () => {
    const command = ['sh', '-c', 'sleep 100 & echo $! > started; wait'];
    const { collect, config } = await catalogueOf({ command, timeLimitMinutes: 0.02 });
    expect(await collect()).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('ran for over'),
    });
    const started = Number(readFileSync(join(config.dataDir, 'started'), 'utf8'));
    await vi.waitFor(() => expect(() => process.kill(started, 0)).toThrow(), 20_000);
  });

  test("is not given the catalogue's password", async () => {
    vi.stubEnv('DATABASE_URL', 'postgres://secret');
    const { collect } = await catalogueOf({
      command: node('console.error(process.env.DATABASE_URL); process.exit(1)'),
    });
    const { error } = await collect();
    vi.unstubAllEnvs();
    expect(error).toContain('exited with 1: undefined');
  });
});
