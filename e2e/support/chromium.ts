import { existsSync } from 'node:fs';
import path from 'node:path';

const MACOS_CHROMIUM = '/Applications/Chromium.app/Contents/MacOS/Chromium';

/** CHROMIUM_PATH, or else the Chromium that is installed on this machine. */
export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    );
  const executable = process.env.CHROMIUM_PATH ?? [...candidates, MACOS_CHROMIUM].find(existsSync);
  if (!executable) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executable;
}
