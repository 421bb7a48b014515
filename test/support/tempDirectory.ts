import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Returns an empty directory that is removed after the enclosing Jest suite. */
export function setUpTempDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'porchlight-test-'));
  afterAll(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}
