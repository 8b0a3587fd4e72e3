function describeError(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError with no message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Prints the cause of a failed start or command, without a stack, and sets the exit code. */
export function reportFatalError(error: unknown): void {
  console.error(describeError(error));
  process.exitCode = 1;
}
