import type { ServerInfo } from '@kvartal/shared';
import { OperatorError } from '../core/operator-error.ts';
import type { Store } from '../db/store.ts';
import { readSetting } from '../repositories/settings.ts';
import type { Context } from './context.ts';
import { metroOffered } from './travel.ts';

async function isDemo(store: Store): Promise<boolean> {
  return (await readSetting(store.reader, 'demo')) !== null;
}

export async function describeServer({ store, config, gazetteer }: Context): Promise<ServerInfo> {
  const metro = metroOffered(gazetteer.metro());
  return { demo: await isDemo(store), tiles: config.tiles, metro, ...config.operatorLinks };
}

export async function refuseDemoCatalogue(store: Store): Promise<void> {
  if (await isDemo(store)) {
    throw new OperatorError(
      'This is a demo catalogue, and real data never goes into one. Choose another folder with --data.',
    );
  }
}
