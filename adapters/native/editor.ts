import { File, Paths, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';

import type { EditorAdapters } from '@/libs/adapters/editor';

import { AndroidDatePicker, IosDatePicker } from './date-picker';
import { decodeImage, exportImage, pickDocument, pickImage } from './pickers';

export const nativeEditorAdapters: EditorAdapters = {
  // The iOS picker ignores `aspect` and crops only squares.
  canCropInPicker: (aspectRatio) => Platform.OS === 'android' || aspectRatio === 1,
  pickImage,
  async downloadImage({ url, mimeType, signal, onProgress }) {
    // The manipulator is documented for local files only.
    const file = await File.downloadFileAsync(url, Paths.cache, {
      idempotent: true,
      signal,
      onProgress,
    });
    return decodeImage(file.uri, mimeType);
  },
  exportImage,
  pickDocument,

  uploadFile: ({ url, file, headers, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      headers,
      signal,
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
};
