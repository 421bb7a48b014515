import fs from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY } from '../dev/launcher/paths';
import { SetupError } from '../dev/launcher/prerequisites';
import { registerCleanup, runPackageBinary, runScript } from '../dev/launcher/runScript';
import { startEmulators } from '../dev/launcher/startEmulators';

interface Suite {
  /** "database" is the Auth and Firestore emulators. "browser" adds Functions and the preview. */
  requires: 'nothing' | 'database' | 'browser';
  /** Returns the exit code. */
  run(args: string[]): Promise<number>;
}

function runJest(projects: string[], args: string[]) {
  return runPackageBinary('jest', [...args, '--selectProjects', ...projects]);
}

function runPlaywright(project: string, args: string[]) {
  return runPackageBinary('playwright', ['test', ...args, `--project=${project}`]);
}

const SUITES: Record<string, Suite> = {
  unit: { requires: 'nothing', run: args => runJest(['unit', 'component', 'contracts'], args) },
  rules: { requires: 'database', run: args => runJest(['rules'], args) },
  functions: { requires: 'database', run: args => runJest(['functions'], args) },
  e2e: { requires: 'browser', run: args => runPlaywright('e2e', args) },
  screenshots: { requires: 'browser', run: args => runPlaywright('screenshots', args) },
};

const DEFAULT_SUITE_NAMES = Object.keys(SUITES).filter(name => name !== 'screenshots');

function createRunDirectory() {
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const runDirectory = fs.mkdtempSync(path.join(CACHE_DIRECTORY, 'test-run-'));
  registerCleanup(() => fs.rmSync(runDirectory, { recursive: true, force: true }));
  return runDirectory;
}

runScript(async () => {
  const [requestedName, ...args] = process.argv.slice(2);
  if (requestedName && !(requestedName in SUITES)) {
    throw new SetupError(`Usage: test/run.ts [${Object.keys(SUITES).join('|')}] [arguments]`);
  }
  const suiteNames = requestedName ? [requestedName] : DEFAULT_SUITE_NAMES;
  const requirements = suiteNames.map(name => SUITES[name].requires);
  const runDirectory = createRunDirectory();

  if (requirements.includes('browser')) {
    console.log('Building the app and starting the Firebase emulators');
    // Imported on demand, because it loads all of the server's code.
    const { startBrowserStack } = await import('./e2e/support/startBrowserStack');
    await startBrowserStack(runDirectory);
  } else if (requirements.includes('database')) {
    console.log('Starting the Firebase emulators');
    await startEmulators();
  }

  const failedNames = [];
  for (const name of suiteNames) {
    if ((await SUITES[name].run(args)) !== 0) {
      failedNames.push(name);
    }
  }
  if (failedNames.length > 0) {
    console.error(`Failed: ${failedNames.join(', ')}`);
  }
  return failedNames.length > 0 ? 1 : 0;
});
