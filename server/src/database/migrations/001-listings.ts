import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain latitude as double precision check (value between -90 and 90);
    create domain longitude as double precision check (value between -180 and 180);
    create domain side_cm as double precision check (value between 0.1 and 10000);

    create table images (
      name text primary key,
      width integer not null check (width > 0),
      height integer not null check (height > 0),
      color text not null check (color ~ '^#[0-9a-f]{6}$'),
      created_at timestamptz not null default now()
    );

    create table venues (
      id uuid primary key default gen_random_uuid(),
      name text not null check (name <> ''),
      kind text not null check (kind in ('gallery', 'art_space', 'museum', 'fair')),
      lat latitude not null,
      lng longitude not null,
      address text not null default '',
      city text not null default '',
      country_code text not null check (country_code ~ '^[A-Z]{2}$'),
      -- A name that PostgreSQL does not know must fail this write and not every later viewport.
      time_zone text not null check (timezone(time_zone, timestamp '2000-01-01') is not null),
      opening_hours text not null default '',
      parent_fair_id uuid,
      osm_id text unique,
      created_at timestamptz not null default now(),
      deleted_at timestamptz,
      constraint venues_booth_is_not_fair check (kind <> 'fair' or parent_fair_id is null)
    );
    create index venues_position on venues (lng, lat) where deleted_at is null;
    create index venues_parent_fair on venues (parent_fair_id) where parent_fair_id is not null;

    create table fairs (
      id uuid primary key default gen_random_uuid(),
      venue_id uuid not null references venues,
      name text not null check (name <> ''),
      start_date date not null,
      end_date date not null,
      constraint fairs_date_order check (start_date <= end_date)
    );
    create index fairs_venue on fairs (venue_id);
    create index fairs_end_date on fairs (end_date);
    alter table venues add foreign key (parent_fair_id) references fairs on delete set null;

    create table exhibitions (
      id uuid primary key default gen_random_uuid(),
      venue_id uuid not null references venues,
      fair_id uuid references fairs on delete set null,
      title text not null check (title <> ''),
      text text not null default '' check (char_length(text) <= 5000),
      artist_names text,
      cover_image_name text references images,
      work_artist_names text not null default '',
      first_work_image_name text,
      start_date date not null,
      end_date date not null,
      status text not null default 'draft' check (status in ('draft', 'published', 'archived')),
      thumbs_up integer not null default 0 check (thumbs_up >= 0),
      thumbs_down integer not null default 0 check (thumbs_down >= 0),
      created_at timestamptz not null default now(),
      deleted_at timestamptz,
      constraint exhibitions_date_order check (start_date <= end_date)
    );
    create index exhibitions_venue on exhibitions (venue_id);
    create index exhibitions_published on exhibitions (venue_id, end_date, start_date)
      include (fair_id) where status = 'published' and deleted_at is null;
    create index exhibitions_fair on exhibitions (fair_id) where fair_id is not null;
    create index exhibitions_cover_image on exhibitions (cover_image_name)
      where cover_image_name is not null;

    create table walls (
      id uuid primary key default gen_random_uuid(),
      exhibition_id uuid not null references exhibitions on delete cascade,
      "order" integer not null check ("order" >= 0),
      width_cm side_cm not null,
      height_cm side_cm not null
    );
    create index walls_exhibition on walls (exhibition_id, "order");

    create table works (
      id uuid primary key default gen_random_uuid(),
      wall_id uuid not null references walls on delete cascade,
      artist text not null default '',
      title text not null,
      year integer,
      medium text not null default '',
      display_type text not null default 'wall'
        check (display_type in ('wall', 'floor', 'unscaled')),
      width_cm side_cm,
      height_cm side_cm,
      image_name text references images,
      x_cm double precision not null default 0,
      y_cm double precision not null default 0,
      -- clock_timestamp() keeps the order of rows that one transaction inserts.
      created_at timestamptz not null default clock_timestamp()
    );
    create index works_wall on works (wall_id);
    create index works_image on works (image_name) where image_name is not null;
  `.execute(database);
}
