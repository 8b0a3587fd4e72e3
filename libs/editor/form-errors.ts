import { ApiError } from '@/libs/api/api-error';
import { getErrorMessage } from '@/libs/i18n/error-message';
import { strings } from '@/libs/i18n/strings';

const { errors } = strings.editorExhibition.form;

export type MessagesByCode = Partial<Record<string, string>>;

/** Returns the message for a failed editor request. `messagesByCode` holds the caller's own codes. */
export function getEditorErrorMessage(error: unknown, messagesByCode: MessagesByCode = {}): string {
  const message = error instanceof ApiError ? errors.byStatus[error.status ?? 0] : undefined;
  const fallback = error instanceof ApiError && message ? { [error.code]: message } : {};
  return getErrorMessage(error, { ...fallback, ...messagesByCode });
}

/** The request parameters that the server's problem names. */
export function getRejectedParameters(error: unknown): string[] {
  if (!(error instanceof ApiError) || !Array.isArray(error.problem.errors)) return [];
  return error.problem.errors.map(({ parameter }: { parameter: string }) => parameter);
}
