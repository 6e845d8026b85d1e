import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

/** A portal on loopback. Set `answer` to change what it does; `requests` is what it was asked. */
export async function mockPortal(answer) {
  const portal = { answer, requests: [], url: '' };
  const server = createServer((request, response) => {
    portal.requests.push({ url: request.url, headers: request.headers });
    portal.answer(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  portal.server = server;
  portal.url = `http://127.0.0.1:${server.address().port}`;
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return portal;
}
