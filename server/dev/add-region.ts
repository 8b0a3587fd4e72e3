import { resolveFileArgument } from '../src/cli/context.js';
import type { Database } from '../src/database/connection.js';
import { reportFatalError } from '../src/fatal-error.js';
import { importStreets } from '../src/routing/import-streets.js';
import { buildTiles } from '../src/tiles/build/build-tiles.js';
import { importVenues } from '../src/venues/venue-import.js';
import { loadDevConfig } from './config.js';
import { insertExhibitions } from './insert-listings.js';
import { createSoloExhibition } from './sample-data/listings.js';
import { getToday, prepareDevData } from './seed.js';

/** Keeps each insert below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 200;

/** Gives an exhibition to each imported venue that has none, and returns those venues. */
async function addSampleExhibitions(database: Database) {
  const venues = await database
    .selectFrom('venues')
    .select(['id', 'name', 'kind', 'lat', 'lng', 'address', 'city', 'countryCode', 'openingHours'])
    .where('osmId', 'is not', null)
    .where('deletedAt', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('exhibitions').whereRef('venueId', '=', 'venues.id'))),
    )
    .orderBy('osmId')
    .execute();
  const exhibitions = venues.map(createSoloExhibition);
  for (let start = 0; start < exhibitions.length; start += BATCH_SIZE) {
    await insertExhibitions(database, exhibitions.slice(start, start + BATCH_SIZE), getToday());
  }
  return venues;
}

async function addRegion(file: string | undefined): Promise<void> {
  if (!file) throw new Error('Usage: npm run dev:add-region -- FILE.osm.pbf');
  const filePath = resolveFileArgument(file);
  const config = loadDevConfig();
  await prepareDevData(config, async (database) => {
    await buildTiles(filePath, config.tilesDirectory, console.log);
    await importStreets(database, filePath, console.log);

    await importVenues(database, filePath);
    const venues = await database.transaction().execute(addSampleExhibitions);
    console.log(`Added fictional exhibitions to ${venues.length} art venues.`);
    const [venue] = venues;
    if (venue) console.log(`${venue.name} is at ${venue.lat.toFixed(5)}, ${venue.lng.toFixed(5)}.`);
  });
}

await addRegion(process.argv[2]).catch(reportFatalError);
