import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table street_extracts (
      id integer generated always as identity primary key,
      west double precision not null,
      south double precision not null,
      east double precision not null,
      north double precision not null
    );

    create table street_cells (
      cell_id integer not null,
      extract_id integer not null references street_extracts on delete cascade,
      segments bytea not null check (length(segments) % 20 = 0),
      primary key (cell_id, extract_id)
    );
    create index on street_cells (extract_id);
  `.execute(database);
}
