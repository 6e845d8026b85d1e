import type { Command } from 'commander';
import { OperatorError } from '../core/operator-error.ts';
import { importPlaceFiles } from '../places/index.ts';
import { dataCommand, withRealStore, type DataOption } from './command.ts';
import { withProgressBar } from './progress.ts';

export function addPlacesCommands(program: Command): void {
  const places = program.command('places').description("the geocoder's places");
  dataCommand(places, 'import <files...>')
    .description(
      'load buildings, stations or towns (CSV), a metro graph, outlines (GeoJSON) or an OpenStreetMap extract',
    )
    .action(async (files: string[], options: DataOption) => {
      const outcomes = await withRealStore(options, (store) =>
        withProgressBar((report) => importPlaceFiles(store, files, report)),
      );
      const refusals: string[] = [];
      for (const outcome of outcomes) {
        if ('refusal' in outcome) {
          refusals.push(`${outcome.path}: ${outcome.refusal.replace(/\s+/g, ' ')}`);
        } else {
          const { path, read, content, added, updated, skipped } = outcome;
          console.log(
            `${path}: ${read} ${content} read, ${skipped} skipped; ${added} entries added, ${updated} updated`,
          );
        }
      }
      if (refusals.length > 0) throw new OperatorError(refusals.join('; '));
    });
}
