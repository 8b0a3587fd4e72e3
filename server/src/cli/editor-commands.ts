import { type Command, Option } from 'commander';
import { findNearestCity } from '../cities/cities.repository.js';
import { loadCities } from '../cities/load-cities.js';
import type { Database } from '../database/connection.js';
import { grantEditor, revokeEditor } from '../editors/editors.repository.js';
import { idSchema, parseDecimal } from '../http/schemas.js';
import { parseInput } from '../http/validation.js';
import { upsertUser } from '../users/users.repository.js';
import { importVenues } from '../venues/venue-import.js';
import { findVenuesByName, insertVenues } from '../venues/venues-editing.repository.js';
import { type VenueInput, venueInputSchema } from '../venues/venues-editing.schemas.js';
import { findVenueRow } from '../venues/venues.repository.js';
import { venueKindSchema } from '../venues/venues.schemas.js';
import { resolveFileArgument, runWithContext } from './context.js';
import { getUserByEmailArgument, parseEmailArgument } from './user-arguments.js';

const venueOptionsSchema = venueInputSchema.required({ lat: true, lng: true });

async function runCreateVenue(database: Database, options: unknown): Promise<void> {
  const venue = parseInput(venueOptionsSchema, options) as VenueInput & {
    lat: number;
    lng: number;
  };
  await loadCities(database);
  const city = await findNearestCity(database, venue);
  const countryCode = venue.countryCode ?? city?.countryCode;
  if (!countryCode) {
    throw new Error(`No city is near lat ${venue.lat}, lng ${venue.lng}; pass --country-code`);
  }
  const [id] = await insertVenues(database, [{ city: city?.name, ...venue, countryCode }]);
  console.log(id);
}

async function runGrantEditor(database: Database, email: string, venueId: string): Promise<void> {
  const id = idSchema.safeParse(venueId.trim()).data;
  const venue = id && (await findVenueRow(database, id));
  if (!venue) throw new Error(`VENUE_ID ${JSON.stringify(venueId)} is not the id of a venue`);
  await grantEditor(database, await upsertUser(database, email), venue.id);
  console.log(`${email} can edit ${venue.name}.`);
}

async function runRevokeEditor(database: Database, emailArgument: string): Promise<void> {
  const { id, email } = await getUserByEmailArgument(database, emailArgument);
  const venueCount = await revokeEditor(database, id);
  console.log(`Revoked the rights of ${email} to ${venueCount} venue(s).`);
}

async function runImportVenues(database: Database, filePath: string): Promise<void> {
  await loadCities(database);
  const { addedCount, existingCount, skippedCount } = await importVenues(database, filePath);
  console.log(
    `Added ${addedCount} venues; ${existingCount} existed already; skipped ${skippedCount} with no position or country.`,
  );
}

async function runFindVenues(database: Database, text: string): Promise<void> {
  for (const { id, name, address, city } of await findVenuesByName(database, text)) {
    console.log([id, name, address, city].join('\t'));
  }
}

export function registerEditorCommands(program: Command): void {
  program
    .command('create-venue')
    .description('create a venue and print its id')
    .requiredOption('--name <name>')
    .requiredOption('--lat <degrees>', 'latitude of the entrance', parseDecimal)
    .requiredOption('--lng <degrees>', 'longitude of the entrance', parseDecimal)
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
    .command('grant-editor')
    .description('let a user edit a venue; the account is created if there is none')
    .argument('<EMAIL>')
    .argument('<VENUE_ID>')
    .action((email: string, venueId: string) =>
      runWithContext(({ database }) =>
        runGrantEditor(database, parseEmailArgument(email), venueId),
      ),
    );

  program
    .command('revoke-editor')
    .description("remove all of a user's editor rights")
    .argument('<EMAIL>')
    .action((email: string) => runWithContext(({ database }) => runRevokeEditor(database, email)));

  program
    .command('import-venues')
    .description('add the galleries, museums and art spaces of an OpenStreetMap extract')
    .argument('<FILE>', 'an .osm.pbf file')
    .action((file: string) =>
      runWithContext(({ database }) => runImportVenues(database, resolveFileArgument(file))),
    );
}
