import type { Command } from 'commander';
import { loadSourcesFile } from '../collector/sources/sources-file.ts';
import { readConfig } from '../core/config.ts';
import { buildServer } from '../routers/server.ts';
import { closeContext, openContext } from '../services/context.ts';
import { refuseDemoCatalogue } from '../services/server-info.ts';
import { startScheduler } from '../tasks/scheduler.ts';
import { dataCommand, type DataOption } from './command.ts';
import { addListenOptions, listenUntilStopped, type ListenOptions } from './listen.ts';
import { withProgressBar } from './progress.ts';

async function serve(options: DataOption & ListenOptions & { sources?: string }): Promise<void> {
  const sourcesFile = options.sources ? await loadSourcesFile(options.sources) : null;
  const context = await withProgressBar((onProgress) =>
    openContext(readConfig(options.data), onProgress),
  );
  let stopScheduler;
  try {
    if (sourcesFile) {
      await refuseDemoCatalogue(context.store);
      stopScheduler = await startScheduler(context, sourcesFile);
    }
    await listenUntilStopped(buildServer(context), options, (address) =>
      console.log(`Kvartal is at ${address}`),
    );
  } finally {
    await stopScheduler?.();
    await closeContext(context);
  }
}

export function addServeCommand(program: Command): void {
  addListenOptions(dataCommand(program, 'serve'))
    .description('serve the API and the web app, and collect every day')
    .option('--sources <file>', 'the sources to collect on their schedule')
    .action(serve);
}
