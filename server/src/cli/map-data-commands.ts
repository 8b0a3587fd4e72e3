import type { Command } from 'commander';
import { importBundledStreets, importStreets } from '../routing/import-streets.js';
import { buildTiles } from '../tiles/build/build-tiles.js';
import { resolveFileArgument, runWithContext } from './context.js';

export function registerMapDataCommands(program: Command): void {
  program
    .command('import-streets')
    .description('import the walking network of an OpenStreetMap extract')
    .argument('[FILE]', 'an .osm.pbf file; without it, the bundled central Helsinki')
    .action((file?: string) =>
      runWithContext(({ database }) =>
        file === undefined
          ? importBundledStreets(database, console.log)
          : importStreets(database, resolveFileArgument(file), console.log),
      ),
    );

  program
    .command('build-tiles')
    .description('build street tiles in TILES_DIRECTORY from a city-sized OpenStreetMap extract')
    .argument('<FILE>', 'an .osm.pbf file')
    .action((file: string) =>
      runWithContext(async ({ config }) => {
        await buildTiles(resolveFileArgument(file), config.tilesDirectory, console.log);
      }),
    );
}
