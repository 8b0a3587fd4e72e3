import { ApiError } from '@/libs/api/api-error';

import { strings } from './strings';

/** The user-facing message for `error`. `messagesByCode` holds the calling feature's own problem codes. */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Partial<Record<string, string>> = {},
): string {
  const { errors } = strings.common;
  if (!(error instanceof ApiError)) return errors.unknown;

  const featureMessage = messagesByCode[error.code];
  if (featureMessage) return featureMessage;
  if (error.code === 'network_unreachable' || error.code === 'timeout') return errors[error.code];
  return error.status === 429 ? errors.rateLimited : errors.unknown;
}
