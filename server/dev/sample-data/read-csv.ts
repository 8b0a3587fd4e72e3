import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** Reads a CSV file of this directory and validates each row against `shape`. */
export function readCsv<Shape extends z.ZodRawShape>(fileName: string, shape: Shape) {
  const rows: unknown = parse(readFileSync(new URL(fileName, import.meta.url)), { columns: true });
  return z.array(z.object(shape)).parse(rows);
}
