// Stands in for @dr.pogodin/react-native-fs, on a temporary directory.
import { mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

const containerDirectory = mkdtempSync(`${tmpdir()}/porchlight-container-`);

export const DocumentDirectoryPath = `${containerDirectory}/Documents`;
export const CachesDirectoryPath = `${containerDirectory}/Caches`;

export const mkdir = jest.fn((path: string) => fs.mkdir(path, { recursive: true }));
export const stat = (path: string) => fs.stat(path);
export const moveFile = (source: string, target: string) =>
  fs.rename(source.replace('file://', ''), target);
/** Like the library: recursive, and rejects if `path` does not exist. */
export const unlink = jest.fn((path: string) => fs.rm(path, { recursive: true }));
export const exists = (path: string) =>
  fs.access(path).then(
    () => true,
    () => false,
  );
export const readDir = async (path: string) =>
  (await fs.readdir(path)).map(name => ({ path: `${path}/${name}` }));

/** Gives each test of the calling file an empty app container. */
export function setUpContainer() {
  beforeEach(() => fs.mkdir(CachesDirectoryPath, { recursive: true }));
  afterEach(() => fs.rm(containerDirectory, { recursive: true }));
}

export async function listFileNames() {
  const entries = await fs.readdir(containerDirectory, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}
