import { type RawBuilder, sql } from 'kysely';

export function buildImageUrl(nameColumn: string): RawBuilder<string | null> {
  return sql`'/media/' || ${sql.ref(nameColumn)}`;
}

/** Refers to the table `images` of the enclosing query. */
export const imageAspectRatio = sql<
  number | null
>`round(images.width::numeric / images.height, 4)::float8`;
