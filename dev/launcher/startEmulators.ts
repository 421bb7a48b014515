import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { HOST, PORTS, PROJECT_ID } from '../addresses';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { assertEmulatorPrerequisites, assertPortsAvailable, SetupError } from './prerequisites';
import { registerCleanup } from './runScript';

const LOG_DIRECTORY = path.join(CACHE_DIRECTORY, 'logs');
export const EMULATOR_LOG_FILE = path.join(LOG_DIRECTORY, 'emulators.log');

const POLL_INTERVAL_MS = 100;
/** The Functions emulator starts one process for each concurrent invocation of each function. */
const MAX_CONCURRENT_INVOCATIONS = 4;

interface EmulatorOptions {
  /** Also starts the Functions emulator on dev/functions, which must already be built. */
  withFunctions?: boolean;
  /** Auth users and documents are imported from this directory, and exported to it on exit. */
  dataDirectory?: string;
}

/** Gives the CLI a private hub locator and configuration, and turns off its network requests. */
function createCliEnvironment(tempDirectory: string): NodeJS.ProcessEnv {
  const configFile = path.join(tempDirectory, 'configstore/firebase-tools.json');
  fs.mkdirSync(path.dirname(configFile));
  fs.writeFileSync(configFile, JSON.stringify({ motd: { fetched: Date.now() }, usage: false }));
  return {
    ...process.env,
    TMPDIR: tempDirectory,
    XDG_CONFIG_HOME: tempDirectory,
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_INVOCATIONS),
  };
}

function buildCliArguments({ withFunctions, dataDirectory }: EmulatorOptions): string[] {
  return [
    'emulators:exec',
    `"${process.execPath}" "${path.join(__dirname, 'waitForParent.js')}"`,
    `--config=${path.join(ROOT_DIRECTORY, 'firebase.dev.json')}`,
    `--project=${PROJECT_ID}`,
    `--only=${withFunctions ? 'auth,firestore,functions' : 'auth,firestore'}`,
    ...(dataDirectory ? [`--import=${dataDirectory}`, `--export-on-exit=${dataDirectory}`] : []),
  ];
}

/** Asks the emulator hub, whose address is in `readyFile`. Returns null if it is not running. */
async function findFirestorePid(readyFile: string): Promise<number | null> {
  try {
    const response = await fetch(`http://${fs.readFileSync(readyFile, 'utf8')}/emulators`);
    return (await response.json()).firestore.pid;
  } catch {
    return null;
  }
}

function killIfRunning(pid: number): void {
  try {
    process.kill(pid, 'SIGKILL');
  } catch {
    // The process has already exited.
  }
}

/**
 * Starts the emulators and points the admin SDK of this process and its children at them. Call it
 * inside runScript, which stops them.
 */
export async function startEmulators(options: EmulatorOptions = {}): Promise<void> {
  assertEmulatorPrerequisites();
  await assertPortsAvailable([
    PORTS.hub,
    PORTS.auth,
    PORTS.firestore,
    PORTS.firestoreWebSocket,
    ...(options.withFunctions ? [PORTS.functions] : []),
  ]);
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  });

  // Not inside the checkout: it holds Unix sockets, whose paths are limited to about 100 bytes.
  const tempDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'porchlight-'));
  const readyFile = path.join(tempDirectory, 'ready');
  fs.mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logDescriptor = fs.openSync(EMULATOR_LOG_FILE, 'w');
  const cli = spawn('firebase', buildCliArguments(options), {
    cwd: LOG_DIRECTORY,
    env: { ...createCliEnvironment(tempDirectory), EMULATORS_READY_FILE: readyFile },
    stdio: ['pipe', logDescriptor, logDescriptor],
    // In its own process group, Ctrl-C cannot interrupt the export.
    detached: true,
  });
  const exit = once(cli, 'exit');
  registerCleanup(async () => {
    const firestorePid = await findFirestorePid(readyFile);
    cli.stdin?.end();
    await exit;
    // The CLI waits only a few seconds for the Java process, and leaves a busy one running.
    if (firestorePid) {
      killIfRunning(firestorePid);
    }
    fs.rmSync(tempDirectory, { recursive: true, force: true });
  });

  while (!fs.existsSync(readyFile)) {
    if (cli.exitCode !== null || cli.signalCode !== null) {
      throw new SetupError(`The Firebase emulators failed to start. See ${EMULATOR_LOG_FILE}.`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
