import fs from 'node:fs';
import path from 'node:path';
import { findUnindexedQueries } from '../dev/indexes/queryLog';
import { SetupError } from '../dev/launcher/prerequisites';
import { runPackageBinary, runScript } from '../dev/launcher/runScript';
import { startEmulators } from '../dev/launcher/startEmulators';
import indexDefinitions from '../firestore.indexes.json';
import { startClientProxy } from './support/proxy/clientProxy';
import { createRunDirectory } from './support/runDirectory';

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

function runShortSimulation(args: string[]) {
  const options = ['--use-running-emulators', '--members=12', '--actions=480'];
  return runPackageBinary('tsx', ['test/simulation/run.ts', ...options, ...args]);
}

const SUITES: Record<string, Suite> = {
  unit: { requires: 'nothing', run: args => runJest(['unit', 'component', 'contracts'], args) },
  rules: { requires: 'database', run: args => runJest(['rules'], args) },
  functions: { requires: 'database', run: args => runJest(['functions'], args) },
  e2e: { requires: 'browser', run: args => runPlaywright('e2e', args) },
  simulation: { requires: 'database', run: runShortSimulation },
  screenshots: { requires: 'browser', run: args => runPlaywright('screenshots', args) },
};

const DEFAULT_SUITE_NAMES = Object.keys(SUITES).filter(name => name !== 'screenshots');

/** The emulator serves every query, but production Firestore refuses one that has no index. */
function checkIndexes(queryLogFile: string) {
  const { queryCount, descriptions } = findUnindexedQueries(queryLogFile, indexDefinitions);
  console.log(`Checked ${queryCount} distinct queries against firestore.indexes.json`);
  descriptions.forEach(description => console.error(`No index for ${description}`));
  return descriptions.length === 0;
}

runScript(async () => {
  const [requestedName, ...args] = process.argv.slice(2);
  if (requestedName && !(requestedName in SUITES)) {
    throw new SetupError(`Usage: test/run.ts [${Object.keys(SUITES).join('|')}] [arguments]`);
  }
  const suiteNames = requestedName ? [requestedName] : DEFAULT_SUITE_NAMES;
  const requirements = suiteNames.map(name => SUITES[name].requires);
  const runDirectory = createRunDirectory();
  const queryLogFile = path.join(runDirectory, 'queries.jsonl');
  process.env.PORCHLIGHT_QUERY_LOG = queryLogFile;
  // A test run is too short for the JVM's optimising compiler to repay its CPU time.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

  if (requirements.includes('browser')) {
    console.log('Building the app and starting the Firebase emulators');
    // Imported on demand, because it loads all of the server's code.
    const { startBrowserStack } = await import('./e2e/support/startBrowserStack');
    await startBrowserStack(runDirectory);
  } else if (requirements.includes('database')) {
    console.log('Starting the Firebase emulators');
    await startEmulators();
  }
  if (requirements.includes('database')) {
    await startClientProxy();
  }

  const failedNames = [];
  for (const name of suiteNames) {
    if ((await SUITES[name].run(args)) !== 0) {
      failedNames.push(name);
    }
  }
  if (fs.existsSync(queryLogFile) && !checkIndexes(queryLogFile)) {
    failedNames.push('indexes');
  }
  if (failedNames.length > 0) {
    console.error(`Failed: ${failedNames.join(', ')}`);
  }
  return failedNames.length > 0 ? 1 : 0;
});
