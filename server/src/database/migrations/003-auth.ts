import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sign_in_links (
      token_hash text primary key,
      email text not null,
      expires_at timestamptz not null,
      is_used boolean not null default false
    );
    create index sign_in_links_email on sign_in_links (email);

    create table mfa_phones (
      user_id uuid primary key references users on delete cascade,
      phone_number text not null
    );

    create table mfa_challenges (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      purpose text not null check (purpose in ('sign_in', 'enrollment', 'reauthentication')),
      phone_number text not null,
      code_hash text not null,
      code_expires_at timestamptz not null,
      attempt_count integer not null default 0,
      expires_at timestamptz not null
    );
    create index mfa_challenges_user on mfa_challenges (user_id);

    create table reauthentications (
      session_id uuid primary key references sessions on delete cascade,
      expires_at timestamptz not null
    );
  `.execute(database);
}
