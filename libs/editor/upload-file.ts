import type { EditorAdapters, UploadRequest } from '@/libs/adapters/editor';
import { createApiError } from '@/libs/api/api-error';

import { runWithIdleTimeout } from './idle-timeout';

type UploadOptions = Omit<UploadRequest, 'signal'> & { signal?: AbortSignal };

/** A proxy's error page is not JSON. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** Resolves to the response's JSON body, or rejects with an `ApiError`. */
export async function uploadFile<Body>(
  send: EditorAdapters['uploadFile'],
  options: UploadOptions,
): Promise<Body> {
  const response = await runWithIdleTimeout(
    (signal, restartTimeout) =>
      send({
        ...options,
        signal,
        onProgress(fraction) {
          restartTimeout();
          options.onProgress(fraction);
        },
      }),
    options.signal,
  );
  const body = parseBody(response.body);
  if (response.status >= 300 || body === undefined) throw createApiError(response.status, body);
  return body as Body;
}
