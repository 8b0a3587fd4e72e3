import { REQUEST_TIMEOUT_MS } from '@/libs/api/api-client';
import { ApiError } from '@/libs/api/api-error';

/**
 * Runs a file transfer, which can take longer than the request timeout: each `restartTimeout` call
 * starts it again. Rejects with an `ApiError`, unless `callerSignal` aborted the transfer.
 */
export async function runWithIdleTimeout<Result>(
  transferFile: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  callerSignal?.addEventListener('abort', abort);
  try {
    return await transferFile(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
    });
  } catch (error) {
    if (callerSignal?.aborted) throw error;
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network_unreachable', null);
  } finally {
    clearTimeout(timer);
  }
}
