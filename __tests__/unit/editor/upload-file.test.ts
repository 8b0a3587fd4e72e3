import type { UploadRequest } from '@/libs/adapters/editor';
import { uploadFile } from '@/libs/editor/upload-file';

const OPTIONS = {
  url: 'http://localhost/media',
  file: { uri: 'file:///photo.jpg', mimeType: 'image/jpeg' },
  headers: {},
  onProgress: () => {},
};

/** An upload that reports progress after each of `delaysMs` and then succeeds. */
function createSlowUpload(delaysMs: number[]) {
  return async ({ signal, onProgress }: UploadRequest) => {
    for (const delayMs of delaysMs) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs);
        signal.addEventListener('abort', reject);
      });
      onProgress(0.5);
    }
    return { status: 201, body: '{"imageUrl":"/media/a.jpg"}' };
  };
}

async function runUpload(send: Parameters<typeof uploadFile>[0]) {
  const outcome = uploadFile(send, OPTIONS).catch((error: unknown) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());

it('outlasts 10 s while it makes progress', async () => {
  expect(await runUpload(createSlowUpload([9000, 9000, 9000]))).toEqual({
    imageUrl: '/media/a.jpg',
  });
});

it('times out after 10 s without progress', async () => {
  expect(await runUpload(createSlowUpload([1000, 10_001]))).toMatchObject({ code: 'timeout' });
});

it('reports a failed connection', async () => {
  const send = () => Promise.reject(new Error('connection reset'));
  expect(await runUpload(send)).toMatchObject({ code: 'network_unreachable' });
});

it('reports the code of a refusal', async () => {
  const send = async () => ({ status: 413, body: '{"code":"file_too_large"}' });
  expect(await runUpload(send)).toMatchObject({ code: 'file_too_large', status: 413 });
});

it('reports an HTML page from a proxy as an unexpected response', async () => {
  const send = async () => ({ status: 200, body: '<html>Log in to the Wi-Fi</html>' });
  expect(await runUpload(send)).toMatchObject({ code: 'unexpected_response' });
});
