import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A calendar day, `YYYY-MM-DD`. The year range excludes 0000, which PostgreSQL refuses. */
export const dateSchema = z.iso
  .date()
  .refine((date) => date >= '1900' && date < '3000', 'expected a year from 1900 to 2999');

/** An instant in a response: a Date in the handler and an ISO 8601 string in JSON. */
export const instantSchema = z.date().meta({ format: 'date-time' });

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Returns NaN for text that `Number` would read as 0 or as hexadecimal. */
export function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text.trim()) ? Number(text) : NaN;
}

/** Reads a number from a path or query parameter. `z.coerce` would read an empty one as 0. */
export function createNumberParameter<Schema extends z.ZodType<number>>(schema: Schema) {
  return z.preprocess((value) => (typeof value === 'string' ? parseDecimal(value) : value), schema);
}

/** An instant that the handler has already formatted, which is cheaper in large responses. */
export const formattedInstantSchema = z.string().meta({ format: 'date-time' });

/** A calendar day in a response. */
export const formattedDateSchema = z.string().meta({ format: 'date' });
