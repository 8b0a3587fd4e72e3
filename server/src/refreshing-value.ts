const REFRESH_INTERVAL_MS = 1000;

/**
 * Returns a getter that calls `loadValue` at most once a second. This is how a running server
 * notices what an operator command changed. A failed load is not kept.
 */
export function createRefreshingValue<Value>(
  loadValue: () => Promise<Value>,
  getNow: () => Date,
): () => Promise<Value> {
  let latest: { value: Promise<Value>; loadedAtMs: number } | undefined;
  return () => {
    const nowMs = getNow().getTime();
    if (!latest || Math.abs(nowMs - latest.loadedAtMs) >= REFRESH_INTERVAL_MS) {
      latest = { value: loadValue(), loadedAtMs: nowMs };
      latest.value.catch(() => (latest = undefined));
    }
    return latest.value;
  };
}
