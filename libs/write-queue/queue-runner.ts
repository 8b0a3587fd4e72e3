import { ApiError } from '@/libs/api/api-error';

import type { QueuedWrite } from './write-queue';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** Unauthenticated, request timeout and rate limit: the same request can succeed later. */
const TRANSIENT_STATUSES = [401, 408, 429];

interface QueueRunnerOptions {
  /** The signed-in user's oldest write. */
  getNextWrite: () => QueuedWrite | undefined;
  sendWrite: (write: QueuedWrite) => Promise<void>;
  onSent: (write: QueuedWrite) => void;
  onRefused: (write: QueuedWrite, code: string) => void;
}

/** A 4xx without a problem body comes from a proxy or a Wi-Fi login page, not from the server. */
function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === 'unexpected_response') return false;
  return error.status !== null && error.status < 500 && !TRANSIENT_STATUSES.includes(error.status);
}

/**
 * Sends writes one at a time, in order. A write stays queued until the server has answered it;
 * the endpoints are idempotent, so it is safe to repeat after a lost response.
 */
export function createQueueRunner(options: QueueRunnerOptions) {
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to false when `write` has to be retried. */
  async function attemptWrite(write: QueuedWrite): Promise<boolean> {
    try {
      await options.sendWrite(write);
      options.onSent(write);
    } catch (error) {
      if (!isRefusal(error)) return false;
      options.onRefused(write, error.code);
    }
    return true;
  }

  function scheduleFlush(delayMs: number): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => void flush(), delayMs);
  }

  /** Sends now, without waiting for a scheduled retry. */
  async function flush(): Promise<void> {
    const write = options.getNextWrite();
    if (!write || isSending || isStopped) return;
    clearTimeout(retryTimer);
    isSending = true;
    const isSettled = await attemptWrite(write);
    isSending = false;
    if (isSettled) {
      failureCount = 0;
      await flush();
    } else if (!isStopped) {
      scheduleFlush(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
    }
  }

  /** Cuts a long backoff short. It still waits, since a failing write can itself cause the call. */
  function flushSoon(): void {
    if (options.getNextWrite()) scheduleFlush(FIRST_RETRY_DELAY_MS);
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { flush, flushSoon, stop };
}
