// The picker and manipulator packages have browser implementations, so the phone's code runs here.
import { decodeImage, exportImage, pickDocument, pickImage } from '@/adapters/native/pickers';
import type { EditorAdapters, UploadRequest } from '@/libs/adapters/editor';

import { deviceStore } from '../device-store';
import { PreviewDatePicker } from './date-picker';

/** fetch does not report upload progress. */
async function uploadFile({ url, file, headers, signal, onProgress }: UploadRequest) {
  if (!deviceStore.getState().isConnected) throw new TypeError('The simulated device is offline');
  const form = new FormData();
  form.append('file', await (await fetch(file.uri, { signal })).blob());

  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new TypeError(`POST ${url} failed`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export const previewEditorAdapters: EditorAdapters = {
  canCropInPicker: () => false,
  pickImage,
  downloadImage: ({ url, mimeType }) => decodeImage(url, mimeType),
  exportImage,
  pickDocument,
  uploadFile,
  DatePicker: PreviewDatePicker,
};
