import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { type CityRecord, readCityFile } from './city-file.js';
import { toSearchKey } from './search-key.js';

// Low enough that Venice precedes Dayton, which lists "Venice" and is three times its size; high
// enough that "Colog" finds Köln before Cologno Monzese.
const ALTERNATE_NAME_FACTOR = 0.1;
const BATCH_SIZE = 20_000;

function listNameRows({ geoId, name, population, alternateNames }: CityRecord) {
  const alternateWeight = Math.round(population * ALTERNATE_NAME_FACTOR);
  const alternateRows = [...Map.groupBy(alternateNames, toSearchKey)].map(
    ([searchKey, spellings]) => [geoId, searchKey, spellings.join('\t'), alternateWeight],
  );
  return [[geoId, toSearchKey(name), '', population], ...alternateRows];
}

/** Inserts `cities` with their searchable names. */
export async function insertCities(database: Database, cities: CityRecord[]): Promise<void> {
  const cityRows = cities.map(({ alternateNames, ...city }) => city);
  await sql`
    insert into cities
    select * from json_to_recordset(${JSON.stringify(cityRows)}) as city (
      "geoId" integer, name text, region text, "regionCode" text, "countryCode" text,
      lat float8, lng float8, population integer
    )`.execute(database);
  await sql`
    insert into city_names
    select (name->>0)::integer, name->>1, name->>2, (name->>3)::integer
    from jsonb_array_elements(${JSON.stringify(cities.flatMap(listNameRows))}) as name
  `.execute(database);
}

/**
 * Loads the bundled city table if `cities` is empty, and returns the number of cities inserted.
 * This is not a migration, so that test databases that need no cities are quick to create.
 */
export async function loadCities(database: Database): Promise<number> {
  const insertedCount = await database.transaction().execute(async (transaction) => {
    // Makes a second process wait and then find the rows. Reads are not blocked.
    await sql`lock table cities in exclusive mode`.execute(transaction);
    if (await transaction.selectFrom('cities').select('geoId').limit(1).executeTakeFirst())
      return 0;

    const cities = await readCityFile();
    for (let offset = 0; offset < cities.length; offset += BATCH_SIZE) {
      await insertCities(transaction, cities.slice(offset, offset + BATCH_SIZE));
    }
    return cities.length;
  });
  // Search relies on planner statistics and on index-only scans, which need the visibility map.
  if (insertedCount > 0) await sql`vacuum analyze cities, city_names`.execute(database);
  return insertedCount;
}
