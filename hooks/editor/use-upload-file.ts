import { useCallback } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import type { LocalFile } from '@/libs/adapters/editor';
import { hasStatus } from '@/libs/api/api-error';
import { uploadFile } from '@/libs/editor/upload-file';

interface UploadOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Returns the function that posts a file to an API path as the signed-in editor. */
export function useUploadFile<Body>() {
  const { adapters, stores } = useAppServices();
  return useCallback(
    async (path: string, file: LocalFile, { signal, onProgress }: UploadOptions = {}) => {
      const { token } = stores.session.getState();
      try {
        return await uploadFile<Body>(adapters.editor.uploadFile, {
          url: adapters.apiUrl + path,
          file,
          headers: { Authorization: `Bearer ${token}` },
          signal,
          onProgress: (fraction) => onProgress?.(fraction),
        });
      } catch (error) {
        const session = stores.session.getState();
        if (hasStatus(error, 401) && session.token === token) session.endSession();
        throw error;
      }
    },
    [adapters, stores],
  );
}
