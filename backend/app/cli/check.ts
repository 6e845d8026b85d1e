import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import { toOwnLine } from '../collector/formats/own.ts';
import { repeatedId, type Rejection } from '../collector/offer.ts';
import { readOffers, type ReadingOptions } from '../collector/formats/index.ts';
import { feedInputs } from '../collector/sources/inputs.ts';
import { notesOf, qualityLines, ReadingTally } from '../collector/tally.ts';
import { addReadingOptions, readingOptionsOf, type ReadingFlags } from './reading-options.ts';

/** Yields the accepted offers as text, and prints rejections and the tally on stderr. */
async function* checkedLines(locations: string[], options: ReadingOptions): AsyncGenerator<string> {
  const acceptedIds = new Set<string>();
  const tally = new ReadingTally();

  function reject(rejection: Rejection): void {
    const { id, reason, detail } = rejection;
    tally.addRejection(rejection);
    console.error(`rejected ${id ?? 'an offer'}: ${reason}: ${detail}`);
  }

  for await (const input of feedInputs(locations)) {
    for await (const batch of readOffers(
      { ...input, onUnusedColumn: tally.addUnusedColumn },
      options,
    )) {
      let lines = '';
      for (const reading of batch) {
        if ('rejection' in reading) reject(reading.rejection);
        else if (acceptedIds.has(reading.offer.id)) reject(repeatedId(reading.offer.id));
        else {
          acceptedIds.add(reading.offer.id);
          tally.addOffer(notesOf(reading));
          lines += `${toOwnLine(reading.offer)}\n`;
        }
      }
      yield lines;
    }
  }
  const quality = tally.quality();
  for (const line of qualityLines(quality)) console.error(line);
  const reasons = Object.entries(quality.rejected).map(
    ([reason, { count }]) => `${count} ${reason}`,
  );
  console.error(`accepted ${acceptedIds.size}, rejected ${reasons.join(', ') || 'none'}`);
}

export function addCheckCommand(program: Command): void {
  addReadingOptions(program.command('check <files...>'))
    .description('print the offers of files or links as JSON Lines, and write nothing')
    .option('--data <dir>', 'unused; taken so that import and check can share their options')
    .action(async (locations: string[], flags: ReadingFlags) => {
      const lines = checkedLines(locations, await readingOptionsOf(flags));
      await pipeline(lines, process.stdout, { end: false }).catch(
        (error: NodeJS.ErrnoException) => {
          // `check FILE | head` closes the pipe early.
          if (error.code !== 'EPIPE') throw error;
        },
      );
    });
}
