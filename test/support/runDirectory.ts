import fs from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY } from '../../dev/launcher/paths';
import { registerCleanup } from '../../dev/launcher/runScript';

/** Returns an empty directory that runScript removes on exit. */
export function createRunDirectory() {
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const runDirectory = fs.mkdtempSync(path.join(CACHE_DIRECTORY, 'test-run-'));
  registerCleanup(() => fs.rmSync(runDirectory, { recursive: true, force: true }));
  return runDirectory;
}
