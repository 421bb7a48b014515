import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

export function readJson<Contents>(...segments: string[]): Contents {
  return JSON.parse(readFileSync(resolveProjectPath(...segments), 'utf8'));
}

/** Resolves to the command's stdout. On failure, the error message contains all of its output. */
export function runCommand(command: string, args: string[], cwd = ROOT_DIRECTORY): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(command, args, { cwd, maxBuffer: MAX_OUTPUT_BYTES }, (error, stdout) => {
      if (error) {
        reject(new Error(`${stdout}\n${error.message}`));
      } else {
        resolve(stdout);
      }
    });
  });
}
