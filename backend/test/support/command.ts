import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

// `catalogue` is {dataDir, databaseUrl?}, as a test's configuration has them.
function invocation({ dataDir, databaseUrl = '', rateLimits }, args) {
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    KVARTAL_RATE_LIMITS: rateLimits ? 'on' : 'off',
    KVARTAL_LOG_LEVEL: 'error',
  };
  return { argv: ['--import', 'tsx', 'backend/app/cli/main.ts', ...args, '--data', dataDir], env };
}

/** Runs a `kvartal` command and gives what it printed. A failure rejects, with `stdout` and `stderr`. */
export async function kvartal(catalogue, ...args) {
  const { argv, env } = invocation(catalogue, args);
  return (await promisify(execFile)(process.execPath, argv, { env })).stdout;
}

/** Starts `serve` or `demo` as a process on a free port. `stop` gives its exit code. */
export async function spawnServer(catalogue, ...args) {
  const { argv, env } = invocation(catalogue, [...args, '--port', '0']);
  const server = spawn(process.execPath, argv, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      if (line.startsWith('Kvartal is at')) resolve(/http:[\d/.:]+/.exec(line)[0]);
    });
    exited.then(() => reject(new Error('The server stopped before it listened')));
  });
  return {
    url,
    pid: server.pid,
    exitCode: async () => (await exited)[0],
    async stop(signal = 'SIGTERM') {
      server.kill(signal);
      return (await exited)[0];
    },
  };
}
