import { SetupError } from '../dev/launcher/prerequisites';
import { runPackageBinary, runScript } from '../dev/launcher/runScript';
import { startEmulators } from '../dev/launcher/startEmulators';

interface Suite {
  /** "database" is the Auth and Firestore emulators. */
  backend: 'none' | 'database';
  /** Returns the exit code. */
  run(args: string[]): Promise<number>;
}

function runJest(projects: string[], args: string[]) {
  return runPackageBinary('jest', [...args, '--maxWorkers=2', '--selectProjects', ...projects]);
}

const SUITES: Record<string, Suite> = {
  unit: { backend: 'none', run: args => runJest(['unit', 'component', 'contracts'], args) },
  rules: { backend: 'database', run: args => runJest(['rules'], args) },
  functions: { backend: 'database', run: args => runJest(['functions'], args) },
};

const DEFAULT_SUITE_NAMES = ['unit', 'rules', 'functions'];

runScript(async () => {
  const [requestedName, ...args] = process.argv.slice(2);
  if (requestedName && !(requestedName in SUITES)) {
    throw new SetupError(`Usage: test/run.ts [${Object.keys(SUITES).join('|')}] [arguments]`);
  }
  const suiteNames = requestedName ? [requestedName] : DEFAULT_SUITE_NAMES;
  if (suiteNames.some(name => SUITES[name].backend !== 'none')) {
    console.log('Starting the Firebase emulators…');
    await startEmulators();
  }
  const failedNames = [];
  for (const name of suiteNames) {
    if ((await SUITES[name].run(args)) !== 0) {
      failedNames.push(name);
    }
  }
  return failedNames.length === 0 ? 0 : 1;
});
