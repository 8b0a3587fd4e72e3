import { type Kysely, sql } from 'kysely';

/**
 * A venue takes a new revision when its row, one of its fairs or a published exhibition changes.
 * Server processes read the revisions that they lack to update their listing index.
 */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table venue_revisions (
      venue_id uuid primary key,
      revision bigserial not null unique
    );

    create function increment_venue_revisions(variadic venue_ids uuid[]) returns void
    language plpgsql as $$
    begin
      -- With this lock, revisions commit in ascending order, so a reader never skips one.
      perform pg_advisory_xact_lock('venue_revisions'::regclass::bigint);
      insert into venue_revisions (venue_id)
      select distinct venue_id from unnest(venue_ids) venue_id where venue_id is not null
      on conflict (venue_id) do update set revision = excluded.revision;
    end $$;

    create function record_venue_change() returns trigger language plpgsql as $$
    begin
      perform increment_venue_revisions(old.id, new.id);
      return null;
    end $$;

    create function record_listing_change() returns trigger language plpgsql as $$
    begin
      perform increment_venue_revisions(old.venue_id, new.venue_id);
      return null;
    end $$;

    -- Deferred triggers take the lock at commit, after every row lock, so it cannot deadlock.
    create constraint trigger venues_revised after insert or update or delete on venues
      initially deferred for each row execute function record_venue_change();
    create constraint trigger fairs_revised after insert or update or delete on fairs
      initially deferred for each row execute function record_listing_change();
    create constraint trigger exhibitions_added_or_removed after insert or delete on exhibitions
      initially deferred for each row execute function record_listing_change();
    create constraint trigger exhibitions_revised after update on exhibitions
      initially deferred for each row
      when ('published' in (old.status, new.status) and old is distinct from new)
      execute function record_listing_change();

    insert into venue_revisions (venue_id) select id from venues;
  `.execute(database);
}
