import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

export const IMAGE_WIDTHS = [160, 320, 640, 1280, 2560] as const;

export type ImageWidth = (typeof IMAGE_WIDTHS)[number];

/** The path of the stored image, or of its cached copy at `width`. */
export function getImagePath(mediaDirectory: string, name: string, width?: ImageWidth): string {
  return path.join(mediaDirectory, width ? String(width) : '', name);
}

export async function readFileIfPresent(filePath: string): Promise<Buffer | undefined> {
  try {
    return await readFile(filePath);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
    throw error;
  }
}

export async function removeImageFiles(mediaDirectory: string, name: string): Promise<void> {
  for (const width of [undefined, ...IMAGE_WIDTHS]) {
    await rm(getImagePath(mediaDirectory, name, width), { force: true });
  }
}
