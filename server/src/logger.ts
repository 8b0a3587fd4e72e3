import { type DestinationStream, type Logger, pino } from 'pino';

/**
 * Keeps an error's type, code and stack frames. The message and other fields are dropped because
 * PostgreSQL, SMTP and HTTP errors quote their input: coordinates, addresses and phone numbers.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors as `logger.error({ error }, 'message')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
