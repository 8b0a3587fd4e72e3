import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { CropRect, LocalImage, PickedDocument } from '@/libs/adapters/editor';

/** Leaves detail to crop from without decoding a 48-megapixel photo in full. */
const MAX_PICKED_SIDE = 4096;
const MAX_UPLOADED_SIDE = 2560;
const JPEG_QUALITY = 0.9;
/** Android takes the crop's aspect ratio as two integers. */
const ASPECT_DENOMINATOR = 10_000;

/** PNG keeps its transparency. Every other format, HEIC included, becomes JPEG. */
async function saveImage(context: ImageManipulatorContext, sourceMimeType?: string) {
  const format = sourceMimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const bitmap = await context.renderAsync();
  try {
    const { uri, width, height } = await bitmap.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, width, height, mimeType: `image/${format}` };
  } finally {
    bitmap.release();
    context.release();
  }
}

/** Decoding applies the EXIF orientation, so the result has the size that the editor sees. */
export function decodeImage(uri: string, mimeType?: string): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_PICKED_SIDE,
    maxHeight: MAX_PICKED_SIDE,
  });
  return saveImage(context, mimeType);
}

export async function pickImage(cropAspectRatio: number | null): Promise<LocalImage | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    ...(cropAspectRatio !== null && {
      allowsEditing: true,
      aspect: [Math.ceil(cropAspectRatio * ASPECT_DENOMINATOR), ASPECT_DENOMINATOR],
    }),
  });
  const asset = assets?.[0];
  return asset ? decodeImage(asset.uri, asset.mimeType) : null;
}

export function exportImage(image: LocalImage, cropRect: CropRect): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(image.uri).crop(cropRect);
  const longSide = cropRect.width >= cropRect.height ? 'width' : 'height';
  if (cropRect[longSide] > MAX_UPLOADED_SIDE) context.resize({ [longSide]: MAX_UPLOADED_SIDE });
  return saveImage(context, image.mimeType);
}

export async function pickDocument(): Promise<PickedDocument | null> {
  // No type filter: Android's file providers give CSV files many different MIME types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const { uri, name, mimeType = 'application/octet-stream', size = null } = asset;
  return { uri, name, mimeType, byteCount: size };
}
