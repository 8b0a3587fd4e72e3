export interface NetworkAdapter {
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  /** Reports each change of connection. Returns the function that unsubscribes. */
  watchConnection(onChange: (isConnected: boolean) => void): () => void;
}
