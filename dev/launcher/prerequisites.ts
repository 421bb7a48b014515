import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { HOST } from '../addresses';

const MIN_JAVA_VERSION = 17;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** A problem with the developer's machine. runScript prints its message without a stack trace. */
export class SetupError extends Error {}

export function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(existsSync);
}

export function findChromium(): string {
  const executable = process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findExecutable).find(Boolean);
  if (!executable || !existsSync(executable)) {
    throw new SetupError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  }
  return executable;
}

function getJavaMajorVersion(): number {
  const { stderr } = spawnSync('java', ['-version'], { encoding: 'utf8' });
  return Number(/version "(\d+)/.exec(stderr ?? '')?.[1] ?? 0);
}

export function assertEmulatorPrerequisites(): void {
  if (!findExecutable('firebase')) {
    throw new SetupError(
      'The Firebase CLI is not on PATH. Install it with "npm install --global firebase-tools@14".',
    );
  }
  if (getJavaMajorVersion() < MIN_JAVA_VERSION) {
    throw new SetupError(`The Firestore emulator needs Java ${MIN_JAVA_VERSION} or later on PATH.`);
  }
}

export async function assertPortsAvailable(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new SetupError(`Port ${port} is in use. Stop the program that listens on it.`);
    }
    await once(server.close(), 'close');
  }
}
