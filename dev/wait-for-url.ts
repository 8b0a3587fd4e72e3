import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Resolves once `url` answers with a 2xx. Rejects when `signal` aborts. */
export async function waitForUrl(url: string, signal: AbortSignal): Promise<void> {
  while (!(await fetch(url, { signal }).catch(() => null))?.ok) {
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
}
