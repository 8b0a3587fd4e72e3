import { ApiError } from '@/libs/api/api-error';
import { getErrorMessage } from '@/libs/i18n/error-message';
import { strings } from '@/libs/i18n/strings';

/** Mail and SMS limits last up to a day, so the message says how long to wait. */
export function getAccountErrorMessage(error: unknown): string {
  const { byCode, rateLimited } = strings.account.errors;
  const retryAfterSeconds = error instanceof ApiError && error.problem.retryAfterSeconds;
  return error instanceof ApiError && error.status === 429 && typeof retryAfterSeconds === 'number'
    ? rateLimited(Math.ceil(retryAfterSeconds / 60))
    : getErrorMessage(error, byCode);
}
