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

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const hasNetworkCode = 'code' in error && NETWORK_ERROR_CODES.has(String(error.code));
  return hasNetworkCode || CONNECTION_MESSAGE_PATTERN.test(error.message);
}
