import type { Command } from 'commander';
import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../core/operator-error.ts';
import { wholeNumberFrom } from './command.ts';

const DRAIN_MS = 10_000;

export interface ListenOptions {
  host: string;
  port: number;
}

export function addListenOptions(command: Command): Command {
  return command
    .option('--host <address>', 'address to listen on; 0.0.0.0 is every network', '127.0.0.1')
    .option('--port <number>', 'port to listen on', wholeNumberFrom(0, 65_535), 4000);
}

export const stopSignal = () =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, resolve);
  });

/** Serves until a signal to stop, and then lets the requests under way finish. */
export async function listenUntilStopped(
  app: FastifyInstance,
  { host, port }: ListenOptions,
  onListening: (address: string) => void,
  stopped = stopSignal(),
): Promise<void> {
  const address = await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Choose another with --port.`);
  });
  onListening(address);
  await stopped;
  setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
  await app.close();
}
