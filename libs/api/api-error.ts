/** A request that the server refused (`status` is set) or that never got an answer (`status` is null). */
export class ApiError extends Error {
  constructor(
    /** The problem's stable code, or `network_unreachable` or `timeout`. */
    readonly code: string,
    readonly status: number | null,
    /** The whole problem+json body. */
    readonly problem: Record<string, unknown> = {},
  ) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
  }
}

/** A proxy's error page is not problem+json, and gets the code `unexpected_response`. */
export function createApiError(status: number, body: unknown): ApiError {
  const isProblem = typeof body === 'object' && body !== null && 'code' in body;
  return isProblem
    ? new ApiError(String(body.code), status, body)
    : new ApiError('unexpected_response', status);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** For a read by id: an unknown id answers 404, and a malformed one 400. */
export function isNotFoundError(error: unknown): boolean {
  return hasStatus(error, 404) || hasStatus(error, 400);
}
