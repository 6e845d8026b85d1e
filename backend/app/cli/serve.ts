import cluster from 'node:cluster';
import { availableParallelism } from 'node:os';
import type { Command } from 'commander';
import { pino } from 'pino';
import { loadSourcesFile, type SourcesFile } from '../collector/sources/sources-file.ts';
import { readConfig } from '../core/config.ts';
import { buildServer } from '../routers/server.ts';
import { closeContext, openContext } from '../services/context.ts';
import { refuseDemoCatalogue } from '../services/server-info.ts';
import { startScheduler, type SchedulerContext } from '../tasks/scheduler.ts';
import { dataCommand, wholeNumberFrom, withStore, type DataOption } from './command.ts';
import { addListenOptions, listenUntilStopped, type ListenOptions } from './listen.ts';
import { runWorkers, serveAsWorker } from './processes.ts';
import { withProgressBar } from './progress.ts';

const MAX_PROCESSES = 256;

type ServeOptions = DataOption & ListenOptions & { sources?: string; processes: number };

const announce = (address: string) => console.log(`Kvartal is at ${address}`);

async function whileCollecting(
  context: SchedulerContext,
  sourcesFile: SourcesFile | null,
  serving: () => Promise<void>,
): Promise<void> {
  if (!sourcesFile) return serving();
  await refuseDemoCatalogue(context.store);
  const stopScheduler = await startScheduler(context, sourcesFile);
  try {
    await serving();
  } finally {
    await stopScheduler();
  }
}

async function serve(options: ServeOptions): Promise<void> {
  const config = readConfig(options.data);
  if (options.processes > 1 && cluster.isWorker) return serveAsWorker(config, options);
  const sourcesFile = options.sources ? await loadSourcesFile(options.sources) : null;
  if (options.processes > 1) {
    const log = pino({ level: config.logLevel });
    return withStore(options, (store) =>
      whileCollecting({ config, log, store }, sourcesFile, () =>
        runWorkers(options.processes, announce),
      ),
    );
  }
  const context = await withProgressBar((onProgress) => openContext(config, onProgress));
  try {
    await whileCollecting(context, sourcesFile, () =>
      listenUntilStopped(buildServer(context), options, announce),
    );
  } finally {
    await closeContext(context);
  }
}

export function addServeCommand(program: Command): void {
  addListenOptions(dataCommand(program, 'serve'))
    .description('serve the API and the web app, and collect every day')
    .option('--sources <file>', 'the sources to collect on their schedule')
    .option(
      '--processes <number>',
      'how many answer requests, each with its own index in memory; "auto" is one for each core',
      (text) =>
        text === 'auto' ? availableParallelism() : wholeNumberFrom(1, MAX_PROCESSES)(text),
      1,
    )
    .action(serve);
}
