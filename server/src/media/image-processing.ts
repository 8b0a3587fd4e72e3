import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { HttpError } from '../http/problem.js';

const MAX_PIXEL_COUNT = 100_000_000;
const MAX_STORED_SIDE_PX = 4096;
const STORED_JPEG_QUALITY = 92;
const RESIZED_JPEG_QUALITY = 84;
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

// sharp shares libuv's four threads with file access. Separate queues keep uploads from delaying visitors.
const limitUploads = pLimit(1);
const limitResizes = pLimit(2);

interface NormalizedImage {
  content: Buffer;
  extension: 'jpg' | 'png';
  width: number;
  height: number;
  color: string;
}

function createCorruptImageError(cause: unknown): HttpError {
  return new HttpError(415, 'image_unreadable', 'file is a damaged JPEG or PNG image', { cause });
}

async function openImage(file: Buffer): Promise<{ image: Sharp; hasAlpha: boolean }> {
  // Checked before sharp sees the file, because sharp would also parse SVG, TIFF and others.
  if (!SIGNATURES.some((signature) => signature.equals(file.subarray(0, signature.length)))) {
    throw new HttpError(415, 'unsupported_media_type', 'file is not a JPEG or PNG image');
  }
  const image = sharp(file, { limitInputPixels: false, failOn: 'error' });
  const { width, height, hasAlpha } = await image.metadata().catch((error: unknown) => {
    throw createCorruptImageError(error);
  });
  if (width * height > MAX_PIXEL_COUNT) {
    throw new HttpError(
      413,
      'image_too_many_pixels',
      `file of ${width} × ${height} pixels exceeds the limit of ${MAX_PIXEL_COUNT} pixels`,
    );
  }
  return { image, hasAlpha };
}

/**
 * Turns an image upright, converts it to sRGB and drops its metadata. It stays a PNG only if it has
 * transparent pixels, as the cut-out of a sculpture does.
 */
export async function normalizeImage(file: Buffer): Promise<NormalizedImage> {
  const { image, hasAlpha } = await openImage(file);
  return limitUploads(async () => {
    const { data, info } = await image
      .autoOrient()
      .resize(MAX_STORED_SIDE_PX, MAX_STORED_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .raw()
      .toBuffer({ resolveWithObject: true })
      .catch((error: unknown) => {
        throw createCorruptImageError(error);
      });
    const { width, height, channels } = info;
    const openPixels = () => sharp(data, { raw: { width, height, channels } });
    const thumbnail = await openPixels().resize(64, 64, { fit: 'inside' }).png().toBuffer();
    const { dominant, isOpaque } = await sharp(thumbnail).stats();
    const isTransparent = hasAlpha && !isOpaque;
    const encoder = isTransparent
      ? openPixels().png()
      : openPixels().jpeg({ quality: STORED_JPEG_QUALITY, chromaSubsampling: '4:4:4' });
    return {
      content: await encoder.toBuffer(),
      extension: isTransparent ? 'png' : 'jpg',
      width,
      height,
      color: `#${Buffer.from([dominant.r, dominant.g, dominant.b]).toString('hex')}`,
    };
  });
}

/** Scales a stored image down to `width`, in its own format. */
export function resizeImage(imagePath: string, width: number): Promise<Buffer> {
  return limitResizes(() =>
    sharp(imagePath)
      .resize({ width, withoutEnlargement: true })
      .jpeg({ quality: RESIZED_JPEG_QUALITY, force: false })
      .toBuffer(),
  );
}
