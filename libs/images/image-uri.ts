/** The width in which an opened exhibition's images are stored for offline use. */
export const OFFLINE_IMAGE_WIDTH = 640;

const MAX_IMAGE_WIDTH = 2560;
const IMAGE_WIDTHS = [160, 320, OFFLINE_IMAGE_WIDTH, 1280, MAX_IMAGE_WIDTH];

/** The smallest served width that covers `pixelWidth`. */
export function selectImageWidth(pixelWidth: number): number {
  return IMAGE_WIDTHS.find((width) => width >= pixelWidth) ?? MAX_IMAGE_WIDTH;
}

/** The server stores an image as PNG only if it has transparent pixels, and otherwise as JPEG. */
export function getImageMimeType(imageUrl: string): 'image/png' | 'image/jpeg' {
  return imageUrl.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

export function getImageUri(apiUrl: string, imageUrl: string, width: number): string {
  return `${apiUrl}${imageUrl}?width=${width}`;
}
