import type { Command } from 'commander';
import { readConfig } from '../core/config.ts';
import { buildServer } from '../routers/server.ts';
import { openContext } from '../services/context.ts';
import { dataCommand } from './command.ts';

export function addServeCommand(program: Command): void {
  dataCommand(program, 'serve')
    .option('--port <port>', 'port', '4000')
    .action(async ({ data, port }: { data: string; port: string }) => {
      await buildServer(await openContext(readConfig(data))).listen({
        host: '127.0.0.1',
        port: Number(port),
      });
    });
}
