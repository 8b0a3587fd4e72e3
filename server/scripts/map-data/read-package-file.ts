import { readFile } from 'node:fs/promises';

/** Reads a data file by path, because the packages do not export theirs. */
export function readPackageFile(relativePath: string): Promise<Buffer> {
  return readFile(new URL(`node_modules/${relativePath}`, import.meta.url));
}
