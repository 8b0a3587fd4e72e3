import { type Kysely, sql } from 'kysely';

/**
 * An exhibition's default artists and cover come from its works. Triggers copy them to the
 * exhibition, because reading them from the works would dominate a viewport's query time.
 */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create function summarize_works(exhibition_ids uuid[]) returns void language sql as $$
      -- Locking first lets the update see the works of a transaction that it waited for.
      select from exhibitions where id in (select unnest(exhibition_ids))
        order by id for no key update;
      update exhibitions set (work_artist_names, first_work_image_name) = (
        select
          coalesce(string_agg(distinct artist, ', ') filter (where artist <> ''), ''),
          (array_agg(image_name order by walls."order", x_cm, works.created_at)
            filter (where image_name is not null))[1]
        from walls join works on works.wall_id = walls.id
        where walls.exhibition_id = exhibitions.id)
      where id in (select unnest(exhibition_ids));
    $$;

    create function summarize_changed_works() returns trigger language plpgsql as $$
    begin
      perform summarize_works(array(
        select distinct exhibition_id from walls join changed_rows on wall_id = walls.id));
      return null;
    end $$;

    create function summarize_changed_walls() returns trigger language plpgsql as $$
    begin
      perform summarize_works(array(select distinct exhibition_id from changed_rows));
      return null;
    end $$;

    -- A work moves only between the walls of one exhibition, so its new row identifies it.
    create trigger works_inserted after insert on works referencing new table as changed_rows
      execute function summarize_changed_works();
    create trigger works_updated after update on works referencing new table as changed_rows
      execute function summarize_changed_works();
    create trigger works_deleted after delete on works referencing old table as changed_rows
      execute function summarize_changed_works();
    create trigger walls_updated after update on walls referencing new table as changed_rows
      execute function summarize_changed_walls();
    create trigger walls_deleted after delete on walls referencing old table as changed_rows
      execute function summarize_changed_walls();
  `.execute(database);
}
