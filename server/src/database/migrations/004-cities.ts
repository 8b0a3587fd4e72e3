import { type Kysely, sql } from 'kysely';

// loadCities fills both tables. They have no foreign key, whose checks would triple its duration.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table cities (
      geo_id integer primary key,
      name text not null,
      region text,
      region_code text not null,
      country_code text not null,
      lat latitude not null,
      lng longitude not null,
      population integer not null
    );
    create index cities_position on cities (lng, lat);

    create table city_names (
      geo_id integer not null,
      -- Under the C collation a btree index serves LIKE 'prefix%'.
      search_key text collate "C" not null,
      alternate_spellings text not null,
      weight integer not null,
      primary key (geo_id, search_key)
    );
    create index city_names_search_key on city_names (search_key) include (weight, geo_id);
  `.execute(database);
}
