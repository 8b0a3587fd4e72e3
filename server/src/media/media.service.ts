import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import type { Dependencies } from '../dependencies.js';
import { DAY_MS } from '../durations.js';
import { writeFileAtomically } from '../write-file-atomically.js';
import {
  getImagePath,
  type ImageWidth,
  readFileIfPresent,
  removeImageFiles,
} from './image-files.js';
import { normalizeImage, resizeImage } from './image-processing.js';
import { deleteUnreferencedImages, insertImage } from './media.repository.js';

const UNREFERENCED_IMAGE_RETENTION_MS = DAY_MS;

const pendingResizes = new Map<string, Promise<Buffer>>();

export async function storeImage({ config, database, getNow }: Dependencies, file: Buffer) {
  const { content, extension, ...properties } = await normalizeImage(file);
  const image = { name: `${randomUUID()}.${extension}`, ...properties, createdAt: getNow() };
  // The row comes first: after a crash, the clean-up job finds files only through their rows.
  await insertImage(database, image);
  await writeFileAtomically(getImagePath(config.mediaDirectory, image.name), content);
  return image;
}

async function createResizedCopy(imagePath: string, copyPath: string, width: ImageWidth) {
  const content = await resizeImage(imagePath, width);
  await writeFileAtomically(copyPath, content);
  return content;
}

/** Returns the image, or its copy at `width`, which the first request for it creates. */
export async function readImage(
  mediaDirectory: string,
  name: string,
  width: ImageWidth | undefined,
): Promise<Buffer | undefined> {
  const requestedPath = getImagePath(mediaDirectory, name, width);
  const content = await readFileIfPresent(requestedPath);
  if (content || !width) return content;

  const imagePath = getImagePath(mediaDirectory, name);
  if (!existsSync(imagePath)) return undefined;
  const resize =
    pendingResizes.get(requestedPath) ??
    createResizedCopy(imagePath, requestedPath, width).finally(() =>
      pendingResizes.delete(requestedPath),
    );
  pendingResizes.set(requestedPath, resize);
  return resize;
}

/** Removes the images, uploaded more than a day ago, that no work or cover refers to. */
export async function removeUnreferencedImages({ config, database, getNow }: Dependencies) {
  const createdBefore = new Date(getNow().getTime() - UNREFERENCED_IMAGE_RETENTION_MS);
  for (const name of await deleteUnreferencedImages(database, createdBefore)) {
    await removeImageFiles(config.mediaDirectory, name);
  }
}
