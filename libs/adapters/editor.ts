import type { ComponentType } from 'react';

export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface PickedDocument extends LocalFile {
  name: string;
  byteCount: number | null;
}

/** An upright JPEG or PNG on the device, with its size in pixels. */
export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}

/** In pixels from the image's top left corner. */
export interface CropRect {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

export interface UploadRequest {
  url: string;
  file: LocalFile;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the sent share of the file, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface DownloadRequest {
  url: string;
  mimeType: string;
  signal: AbortSignal;
  onProgress: () => void;
}

/** Dates are YYYY-MM-DD. The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

export interface EditorAdapters {
  /** Whether the system's picker can crop to `aspectRatio`, which is width divided by height. */
  canCropInPicker(aspectRatio: number): boolean;
  /** With `cropAspectRatio`, the picker crops the image. Resolves to null when cancelled. */
  pickImage(cropAspectRatio: number | null): Promise<LocalImage | null>;
  /** Copies a stored image to the device. */
  downloadImage(request: DownloadRequest): Promise<LocalImage>;
  /** Crops `image` and scales it down for upload. */
  exportImage(image: LocalImage, cropRect: CropRect): Promise<LocalImage>;
  /** Resolves to null when cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Posts the multipart field `file`. Rejects only when no response arrives. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  DatePicker: ComponentType<DatePickerProps>;
}
