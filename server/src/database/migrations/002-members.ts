import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      units_pref text not null default 'auto' check (units_pref in ('auto', 'metric', 'imperial')),
      created_at timestamptz not null default now()
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      last_used_at timestamptz not null
    );
    create index sessions_user on sessions (user_id);

    create table venue_editors (
      user_id uuid not null references users on delete cascade,
      venue_id uuid not null references venues on delete cascade,
      primary key (user_id, venue_id)
    );
    create index venue_editors_venue on venue_editors (venue_id);

    create table visits (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      exhibition_id uuid not null references exhibitions,
      arrived_at timestamptz not null,
      lat latitude not null,
      lng longitude not null,
      accuracy_m double precision not null check (accuracy_m >= 0),
      review_hidden_at timestamptz,
      unique (user_id, exhibition_id)
    );
    create index visits_user_arrival on visits (user_id, arrived_at desc, id desc);

    create table reviews (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      exhibition_id uuid not null references exhibitions,
      visit_id uuid not null unique references visits on delete cascade,
      thumb text not null check (thumb in ('up', 'down')),
      text text not null default '' check (char_length(text) <= 500),
      created_at timestamptz not null default now(),
      updated_at timestamptz not null default now(),
      hidden_at timestamptz,
      unique (user_id, exhibition_id)
    );
    create index reviews_exhibition on reviews (exhibition_id, created_at desc, id desc);

    -- A trigger covers every way a review changes, cascades from users and visits included.
    create function update_thumb_counts() returns trigger language plpgsql as $$
    begin
      if tg_op <> 'INSERT' and old.hidden_at is null then
        update exhibitions
        set thumbs_up = thumbs_up - (old.thumb = 'up')::integer,
            thumbs_down = thumbs_down - (old.thumb = 'down')::integer
        where id = old.exhibition_id;
      end if;
      if tg_op <> 'DELETE' and new.hidden_at is null then
        update exhibitions
        set thumbs_up = thumbs_up + (new.thumb = 'up')::integer,
            thumbs_down = thumbs_down + (new.thumb = 'down')::integer
        where id = new.exhibition_id;
      end if;
      return null;
    end $$;
    create trigger reviews_thumb_counts
      after insert or delete or update of thumb, hidden_at on reviews
      for each row execute function update_thumb_counts();

    -- The columns and their order are those that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
