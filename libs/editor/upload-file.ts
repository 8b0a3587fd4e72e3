import type { EditorAdapters, UploadRequest } from '@/libs/adapters/editor';
import { REQUEST_TIMEOUT_MS } from '@/libs/api/api-client';
import { ApiError, createApiError } from '@/libs/api/api-error';

type UploadOptions = Omit<UploadRequest, 'signal'> & { signal?: AbortSignal };

/** A large file takes longer than the request timeout, so each progress event restarts it. */
async function sendWithIdleTimeout(send: EditorAdapters['uploadFile'], options: UploadOptions) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  options.signal?.addEventListener('abort', abort);
  try {
    return await send({
      ...options,
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(timer);
        timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
        options.onProgress(fraction);
      },
    });
  } catch (error) {
    if (options.signal?.aborted) throw error;
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network_unreachable', null);
  } finally {
    clearTimeout(timer);
  }
}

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
  const response = await sendWithIdleTimeout(send, options);
  const body = parseBody(response.body);
  if (response.status >= 300 || body === undefined) throw createApiError(response.status, body);
  return body as Body;
}
