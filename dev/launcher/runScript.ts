import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';
import { SetupError } from './prerequisites';

type Cleanup = () => unknown;

const EXIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Registers work that runScript completes before the process exits, last registered first. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function cleanUpAndExit(exitCode: number): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
}

/** Runs `main`, which can return an exit code. Cleans up after it returns, throws or is signalled. */
export function runScript(main: () => Promise<number | void>): void {
  for (const signal of EXIT_SIGNALS) {
    process.on(signal, () => cleanUpAndExit(128 + constants.signals[signal]));
  }
  main().then(
    exitCode => cleanUpAndExit(exitCode ?? 0),
    error => {
      if (!isExiting) {
        console.error(error instanceof SetupError ? error.message : error);
      }
      return cleanUpAndExit(1);
    },
  );
}

/** Runs an executable of node_modules/.bin on this terminal, and returns its exit code. */
export async function runPackageBinary(name: string, args: string[]): Promise<number> {
  const child = spawn(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  const exit = once(child, 'exit');
  registerCleanup(() => {
    child.kill('SIGINT');
    return exit;
  });
  await exit;
  return child.exitCode ?? 1;
}
