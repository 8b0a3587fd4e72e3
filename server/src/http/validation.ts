import type { z } from 'zod';
import { createValidationError, type ParameterError } from './problem.js';

const MAX_ERROR_COUNT = 20;
const MAX_QUOTED_LENGTH = 60;
/** The values of these parameters are never repeated in a response. */
const SECRET_PARAMETER_PATTERN = /token|phone|^code$/i;

function quoteValue(value: unknown): string {
  if (Array.isArray(value)) return `(array of ${value.length})`;
  if (typeof value === 'object' && value !== null) return '(object)';
  if (typeof value !== 'string') return String(value);
  if (value.length <= MAX_QUOTED_LENGTH) return JSON.stringify(value);
  return `${JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH))}… (${[...value].length} characters)`;
}

function getValueAtPath(input: unknown, path: PropertyKey[]): unknown {
  return path.reduce((parent, key) => Reflect.get(Object(parent), key), input);
}

function describeIssue(input: unknown, path: PropertyKey[], reason: string): ParameterError {
  const parameter = path.join('.') || 'body';
  const value = getValueAtPath(input, path);
  const isQuoted =
    value !== undefined && path.length > 0 && !SECRET_PARAMETER_PATTERN.test(parameter);
  return {
    parameter,
    message: `${parameter}${isQuoted ? ` ${quoteValue(value)}` : ''}: ${reason}`,
  };
}

/** Finds strings that PostgreSQL would refuse (NUL) or alter (lone surrogates). */
function findUnstorablePaths(value: unknown, path: PropertyKey[]): PropertyKey[][] {
  if (typeof value === 'string') return value.includes('\0') || !value.isWellFormed() ? [path] : [];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    findUnstorablePaths(child, [...path, key]),
  );
}

/** Parses path parameters, a query or a body, or throws a 400 that names parameter and value. */
export function parseInput(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input);
  const issues = result.success
    ? findUnstorablePaths(result.data, []).map((path) => ({
        path,
        message: 'contains a NUL character or a lone surrogate',
      }))
    : result.error.issues;
  if (issues.length === 0) return result.data;
  throw createValidationError(
    ...issues
      .slice(0, MAX_ERROR_COUNT)
      .map(({ path, message }) => describeIssue(input, path, message)),
  );
}
