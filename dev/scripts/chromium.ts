import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const searchDirectories = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      searchDirectories.map(directory => join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `none of ${EXECUTABLE_NAMES.join(', ')} is on PATH: install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
