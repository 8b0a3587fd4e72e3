import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table review_reports (
      review_id uuid not null references reviews on delete cascade,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null default now(),
      primary key (review_id, user_id)
    );
    create index review_reports_user on review_reports (user_id);

    -- Deleting a user cascades to reviews, reports and tallies in no defined order, so two
    -- deletions could deadlock. This takes those locks first, in the order that every writer uses.
    create function lock_user_reviews() returns trigger language plpgsql as $$
    begin
      perform from exhibitions
        where id in (select exhibition_id from reviews where user_id = old.id)
        order by id for no key update;
      perform from reviews where user_id = old.id order by id for update;
      perform from review_reports
        where user_id = old.id
          or review_id = any (array(select id from reviews where user_id = old.id))
        order by review_id, user_id for update;
      return old;
    end $$;
    create trigger users_lock_reviews before delete on users
      for each row execute function lock_user_reviews();
  `.execute(database);
}
