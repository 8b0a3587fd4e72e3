import type { Generated } from 'kysely';

/** One import of an OpenStreetMap extract, with its bounding box. */
interface StreetExtractTable {
  id: Generated<number>;
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The walkable segments of one extract in one 0.01° cell. Overlapping extracts each have a row. */
interface StreetCellTable {
  cellId: number;
  extractId: number;
  /** The output of `encodeSegments`. */
  segments: Buffer;
}

export interface StreetTables {
  streetExtracts: StreetExtractTable;
  streetCells: StreetCellTable;
}
