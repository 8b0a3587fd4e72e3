import { type Command, InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';
import { findNearestCity } from '../cities/cities.repository.js';
import { loadCities } from '../cities/load-cities.js';
import type { Database } from '../database/connection.js';
import { parseDecimal } from '../http/schemas.js';
import { parseInput } from '../http/validation.js';
import { importVenues } from '../venues/venue-import.js';
import { findVenuesByName, insertVenues } from '../venues/venues-editing.repository.js';
import { venueInputSchema } from '../venues/venues-editing.schemas.js';
import { venueKindSchema } from '../venues/venues.schemas.js';
import { resolveFileArgument, runWithContext } from './context.js';

const venueOptionsSchema = venueInputSchema.required({ lat: true, lng: true });

/** Accepts a decimal comma. Text with two separators, such as a pasted `lat,lng`, is refused. */
function parseDegrees(argument: string): number {
  const degrees = parseDecimal(argument.replace(',', '.'));
  if (Number.isNaN(degrees))
    throw new InvalidArgumentError('Expected decimal degrees, such as -9.1394.');
  return degrees;
}

async function runCreateVenue(database: Database, options: unknown): Promise<void> {
  const venue = parseInput(venueOptionsSchema, options) as z.output<typeof venueOptionsSchema>;
  await loadCities(database);
  const city = await findNearestCity(database, venue);
  const countryCode = venue.countryCode ?? city?.countryCode;
  if (!countryCode) {
    throw new Error(`No city is near lat ${venue.lat}, lng ${venue.lng}; pass --country-code`);
  }
  const [id] = await insertVenues(database, [{ city: city?.name, ...venue, countryCode }]);
  console.log(id);
}

async function runImportVenues(database: Database, filePath: string): Promise<void> {
  await loadCities(database);
  const { addedCount, existingCount, skippedCount } = await importVenues(database, filePath);
  console.log(
    `Added ${addedCount} venues; ${existingCount} existed already; skipped ${skippedCount} with no position or country.`,
  );
}

async function runFindVenues(database: Database, text: string): Promise<void> {
  const venues = await findVenuesByName(database, text);
  if (venues.length === 0) console.error(`No venue's name contains ${JSON.stringify(text)}.`);
  for (const { id, name, address, city } of venues) {
    console.log([id, name, address, city].join('\t'));
  }
}

export function registerVenueCommands(program: Command): void {
  program
    .command('create-venue')
    .description('create a venue and print its id')
    .requiredOption('--name <name>')
    .requiredOption('--lat <degrees>', 'latitude of the entrance', parseDegrees)
    .requiredOption('--lng <degrees>', 'longitude of the entrance', parseDegrees)
    .addOption(new Option('--kind <kind>').choices(venueKindSchema.options).default('gallery'))
    .option('--address <address>')
    .option('--city <city>', 'default: the nearest city')
    .option('--country-code <code>', 'default: that of the nearest city')
    .option('--opening-hours <hours>')
    .action((options: unknown) =>
      runWithContext(({ database }) => runCreateVenue(database, options)),
    );

  program
    .command('find-venues')
    .description('print the id, name, address and city of the venues whose name contains a text')
    .argument('<TEXT>')
    .action((text: string) => runWithContext(({ database }) => runFindVenues(database, text)));

  program
    .command('import-venues')
    .description('add the galleries, museums and art spaces of an OpenStreetMap extract')
    .argument('<FILE>', 'an .osm.pbf file')
    .action((file: string) =>
      runWithContext(({ database }) => runImportVenues(database, resolveFileArgument(file))),
    );
}
