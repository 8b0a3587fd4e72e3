import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Bounds } from '../osm/bounds.js';

const INSERT_BATCH_SIZE = 100;
/** Boxes that are computed from nodes differ slightly between two editions of one extract. */
const BOUNDS_TOLERANCE_DEGREES = 0.005;

/** Returns a value that changes with every import. */
export async function getStreetsVersion(database: Database): Promise<number> {
  const latest = await database
    .selectFrom('streetExtracts')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.id ?? 0;
}

/** Returns the encoded segments of every extract in the cell; empty where there are no streets. */
export async function findCellSegments(database: Database, cellId: number): Promise<Buffer> {
  const rows = await database
    .selectFrom('streetCells')
    .select('segments')
    .where('cellId', '=', cellId)
    .execute();
  return Buffer.concat(rows.map(({ segments }) => segments));
}

/**
 * Deletes the extracts that `extractId` supersedes: those inside its box with most of their cells
 * among its cells. The second test spares a neighbouring country that only lies inside the box.
 */
async function deleteSupersededExtracts(database: Database, extractId: number, bounds: Bounds) {
  await database
    .deleteFrom('streetExtracts')
    .where('id', '<', extractId)
    .where('west', '>=', bounds.west - BOUNDS_TOLERANCE_DEGREES)
    .where('south', '>=', bounds.south - BOUNDS_TOLERANCE_DEGREES)
    .where('east', '<=', bounds.east + BOUNDS_TOLERANCE_DEGREES)
    .where('north', '<=', bounds.north + BOUNDS_TOLERANCE_DEGREES)
    .where(
      sql<boolean>`(
        select count(new_cells.cell_id) * 2 > count(*)
        from street_cells old_cells
        left join street_cells new_cells
          on new_cells.cell_id = old_cells.cell_id and new_cells.extract_id = ${extractId}
        where old_cells.extract_id = street_extracts.id
      )`,
    )
    .execute();
}

/** Stores an extract's cells in one transaction, so that a failure leaves the old streets intact. */
export async function saveStreetExtract(
  database: Database,
  bounds: Bounds,
  cells: { cellId: number; segments: Buffer }[],
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // Imports commit in id order, which `getStreetsVersion` relies on. Reads are not blocked.
    await sql`lock table street_extracts in exclusive mode`.execute(transaction);
    const { id: extractId } = await transaction
      .insertInto('streetExtracts')
      .values(bounds)
      .returning('id')
      .executeTakeFirstOrThrow();
    for (let start = 0; start < cells.length; start += INSERT_BATCH_SIZE) {
      const batch = cells.slice(start, start + INSERT_BATCH_SIZE);
      await transaction
        .insertInto('streetCells')
        .values(batch.map((cell) => ({ ...cell, extractId })))
        .execute();
    }
    await deleteSupersededExtracts(transaction, extractId, bounds);
  });
}
