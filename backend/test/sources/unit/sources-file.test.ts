import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { isDue } from '../../../app/core/schedule.ts';
import { loadSourcesFile } from '../../../app/collector/sources/sources-file.ts';
import { mockPortal } from '../../support/mock-portal.ts';
import { scratchDir } from '../../support/store.ts';

function load(content, environment = {}) {
  const path = join(scratchDir(), 'sources.json');
  writeFileSync(path, typeof content === 'string' ? content : JSON.stringify(content));
  return loadSourcesFile(path, environment);
}

const source = { name: 'a', files: ['a.xml'] };

test('paths are taken from the file’s folder, and secrets from the environment', async () => {
  const portal = await mockPortal((_, response) => response.end());
  const entry = {
    name: 'a',
    files: ['sources.json'],
    urls: [`${portal.url}/?key=\${KEY}`],
    headers: { Authorization: 'Bearer ${KEY}' },
  };
  const { path, sources } = await load({ sources: [entry] }, { KEY: 'k' });
  const { inputs } = await sources[0].fetch({ folder: scratchDir() });
  expect(inputs.map(({ name }) => name)).toEqual([path, `${portal.url}/`]);
  expect(portal.requests).toMatchObject([
    { url: '/?key=k', headers: { authorization: 'Bearer k' } },
  ]);
});

test('a source may have its own schedule', async () => {
  const sources = [source, { ...source, name: 'b', schedule: '0 * * * *' }];
  const file = await load({ schedule: '0 5 * * *', sources });
  expect(file.sources.map(({ schedule }) => schedule)).toEqual(['0 5 * * *', '0 * * * *']);
});

test('the documented example loads', async () => {
  const { sources } = await loadSourcesFile('docs/examples/sources.json', { PORTAL_TOKEN: 'k' });
  expect(sources).toHaveLength(3);
});

test.each([
  ['{"sources": [', 'JSON'],
  [{ sources: [{ name: 'a' }] }, 'sources[0] needs "files" or "urls"'],
  [{ sources: [{ ...source, url: 'https://a.example' }] }, '"url"'],
  [
    { sources: [{ ...source, urls: ['ftp://a.example'] }] },
    'sources[0].urls[0] must start with http',
  ],
  [{ sources: [{ ...source, linkTemplate: 'https://a.example' }] }, 'holds {id}'],
  [
    { sources: [{ ...source, headers: { key: '${UNSET}' } }] },
    'needs the environment variable UNSET',
  ],
  [{ sources: [{ ...source, mapping: 'absent.json' }] }, 'absent.json'],
  [{ sources: [source, { ...source, name: 'A' }] }, 'two sources with one name'],
  [{ schedule: 'daily', sources: [source] }, 'cron pattern'],
])('%j is refused with its cause', async (content, cause) => {
  await expect(load(content)).rejects.toThrow(cause);
});

test('a file over 1 MB is refused', async () => {
  await expect(load('{"sources": []}'.padEnd(2 ** 20 + 1))).rejects.toThrow('is over 1 MB');
});

const moscow = (time) => Date.parse(`2026-03-${time}+03:00`);

test.each([
  ['never run', undefined, '10T12:00', true],
  ['run this morning', ['applied', '10T04:05'], '11T03:59', false],
  ['run yesterday', ['applied', '10T04:05'], '11T04:01', true],
  ['missed for days', ['applied', '03T04:05'], '10T01:00', true],
  ['held this morning', ['held', '10T04:05'], '10T12:00', false],
  ['run while the clock was ahead', ['applied', '25T04:05'], '10T12:00', true],
  ['failed just now', ['failed', '10T04:05'], '10T04:30', false],
  ['failed an hour ago', ['failed', '10T04:05'], '10T05:05', true],
])('a source %s: due is judged in Moscow time', (_, run, now, due) => {
  expect(
    isDue('0 4 * * *', run && { status: run[0], finishedAt: moscow(run[1]) }, moscow(now)),
  ).toBe(due);
});
