import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { kvartal, spawnServer } from '../support/command.ts';
import { emptyConfig } from '../support/store.ts';

const ANNA = { email: 'anna@example.com', password: 'a long enough password' };
const FLAT = {
  ...{ dealType: 'sale', propertyType: 'flat', areaM2: 40, price: 5_000_000, sellerType: 'owner' },
  ...{ address: 'Москва, Песчаная улица, 1', lat: 55.8, lng: 37.5, contactPhone: '+79000000000' },
};

/** Each call has a connection of its own, and connections go to the processes in turn. */
async function twoProcesses() {
  const config = await emptyConfig({ KVARTAL_RATE_LIMITS: 'on' });
  const server = await spawnServer(config, 'serve', '--processes', '2');
  onTestFinished(() => server.stop());
  const begin = (method, path, token) =>
    request(server.url + path, {
      method,
      agent: false,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    });
  async function call(method, path, token, body) {
    const [response] = await once(begin(method, path, token).end(JSON.stringify(body)), 'response');
    return { status: response.statusCode, body: await json(response).catch(() => null) };
  }
  await expect
    .poll(async () => (await call('GET', '/health/ready')).status, { timeout: 20_000 })
    .toBe(200);
  return { config, server, begin, call };
}

test('two processes share one rate limit, search each write at once, and finish their requests at a stop', async () => {
  const { server, begin, call } = await twoProcesses();
  const { token } = (await call('POST', '/auth/signup', '', ANNA)).body;
  for (let total = 1; total <= 5; total++) {
    const { id } = (await call('POST', '/listings', token, FLAT)).body;
    await call('POST', `/listings/${id}/publish`, token);
    const counts = await Promise.all([1, 2].map(() => call('GET', '/listings/count')));
    expect(counts.map(({ body }) => body.total)).toEqual([total, total]);
  }

  const answers = await Promise.all(
    Array.from({ length: 100 }, () => call('GET', '/listings/999999999')),
  );
  expect(answers.filter(({ status }) => status === 404)).toHaveLength(90);
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(10);

  const slow = begin('POST', '/listings', token);
  slow.setHeader('expect', '100-continue').flushHeaders();
  await once(slow, 'continue');
  const answered = once(slow, 'response');
  const exit = server.stop();
  // A connection that comes as the workers close may get no answer until the command has ended.
  const health = () =>
    fetch(`${server.url}/health`, {
      signal: AbortSignal.timeout(1000),
      headers: { connection: 'close' },
    }).then(
      ({ status }) => status,
      () => 0,
    );
  await expect.poll(health, { timeout: 5000 }).not.toBe(200);
  slow.end(JSON.stringify(FLAT));
  const [response] = await answered;
  expect(response.resume().statusCode).toBe(201);
  expect(await exit).toBe(0);
}, 240_000);

test('a port in use is reported once, and a process that dies ends the command', async () => {
  const { config, server } = await twoProcesses();
  const { port } = new URL(server.url);
  const { stderr } = await kvartal(config, 'serve', '--processes', '2', '--port', port).catch(
    (error) => error,
  );
  expect(stderr).toBe(`error: Port ${port} is in use. Choose another with --port.\n`);

  const workers = execFileSync('pgrep', ['-P', String(server.pid), '-f', 'processes']);
  process.kill(parseInt(workers.toString()), 'SIGKILL');
  expect(await server.exitCode()).toBe(1);
}, 240_000);
