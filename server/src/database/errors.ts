import pg from 'pg';

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
// pg gives these errors no code.
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Holds when PostgreSQL did not answer within the client's `query_timeout`. */
export function isQueryTimeoutError(error: unknown): boolean {
  return error instanceof Error && error.message === 'Query read timeout';
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const hasNetworkCode = 'code' in error && NETWORK_ERROR_CODES.has(String(error.code));
  return (
    hasNetworkCode || isQueryTimeoutError(error) || CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}
