import { useEffect, useRef, useState } from 'react';

import type { LocalImage } from '@/libs/adapters/editor';
import type { Schemas } from '@/libs/api/types';

import { useUploadFile } from './use-upload-file';

export type UploadStatus =
  | { phase: 'uploading'; fraction: number }
  | { phase: 'uploaded' }
  | { phase: 'failed'; error: unknown };

interface UploadTask {
  controller: AbortController;
  /** Undefined once the upload has failed. */
  imageUrl?: Promise<string>;
}

/** Uploads one image at a time in the background. Starting another, or unmounting, cancels it. */
export function useImageUpload() {
  const uploadFile = useUploadFile<Schemas['UploadedImage']>();
  const [status, setStatus] = useState<UploadStatus | null>(null);
  const currentTask = useRef<UploadTask | null>(null);
  useEffect(() => () => currentTask.current?.controller.abort(), []);

  function cancelUpload(): void {
    currentTask.current?.controller.abort();
    currentTask.current = null;
    setStatus(null);
  }

  function startUpload(image: LocalImage): Promise<string> {
    cancelUpload();
    const task: UploadTask = { controller: new AbortController() };
    const { signal } = task.controller;
    const reportStatus = (next: UploadStatus) => signal.aborted || setStatus(next);
    const onProgress = (fraction: number) => reportStatus({ phase: 'uploading', fraction });

    onProgress(0);
    currentTask.current = task;
    task.imageUrl = uploadFile('/media', image, { signal, onProgress }).then(
      ({ imageUrl }) => imageUrl,
    );
    task.imageUrl.then(
      () => reportStatus({ phase: 'uploaded' }),
      (error: unknown) => {
        task.imageUrl = undefined;
        reportStatus({ phase: 'failed', error });
      },
    );
    return task.imageUrl;
  }

  /** Waits for the upload of `image`, and starts it again if it has failed. */
  function waitForUpload(image: LocalImage): Promise<string> {
    return currentTask.current?.imageUrl ?? startUpload(image);
  }

  return { status, startUpload, waitForUpload, cancelUpload };
}
