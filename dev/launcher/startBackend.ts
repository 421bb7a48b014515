import fs from 'node:fs';
import path from 'node:path';
import * as esbuild from 'esbuild';
import { API_FUNCTION_NAME } from '../../domain/operations';
import { buildServerMessage } from '../../functions/src/conversations/buildServerMessage';
import { getMessages } from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/context';
import { getOrigin, PORTS, PROJECT_ID } from '../addresses';
import { createDevContext } from '../functions/createDevContext';
import { startStandInServer } from '../server/startStandInServer';
import { ROOT_DIRECTORY } from './paths';
import { assertPortsAvailable } from './prerequisites';
import { registerCleanup } from './runScript';
import { startEmulators } from './startEmulators';

interface BackendOptions {
  dataDirectory: string;
  /** Keeps the emulators' data in `dataDirectory`, and rebuilds the functions after each edit. */
  isInteractive: boolean;
  isLiveNews?: boolean;
}

const WARM_API_PROCESS_COUNT = 2;

async function buildFunctions(shouldWatch: boolean): Promise<void> {
  const builder = await esbuild.context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  // Ctrl-C also ends esbuild's own process, after which dispose() never settles.
  registerCleanup(() => {
    void builder.dispose();
  });
  await builder.rebuild();
  if (shouldWatch) {
    await builder.watch();
  }
}

/** The emulator starts a function's process at its first invocation, which takes seconds. */
async function warmUpFunctions(context: ServerContext): Promise<void> {
  const apiUrl = `${getOrigin('functions')}/${PROJECT_ID}/us-central1/${API_FUNCTION_NAME}`;
  const preflights = Array.from({ length: WARM_API_PROCESS_COUNT }, () =>
    fetch(apiUrl, { method: 'OPTIONS', headers: { Origin: getOrigin('preview') } }),
  );
  // The trigger ignores a message whose conversation does not exist.
  const messageWrite = getMessages(context, 'warm-up')
    .add(buildServerMessage({ conversation_id: 'warm-up', type: 'system' }))
    .then(messageRef => messageRef.delete());
  await Promise.all([...preflights, messageWrite]);
}

/** Starts the stand-in server and all three emulators. Call it inside runScript. */
export async function startBackend({
  dataDirectory,
  isInteractive,
  isLiveNews = false,
}: BackendOptions): Promise<ServerContext> {
  await assertPortsAvailable([PORTS.standIns]);
  const emulatorDataDirectory = path.join(dataDirectory, 'emulators');
  fs.mkdirSync(emulatorDataDirectory, { recursive: true });
  process.env.PORCHLIGHT_DATA_DIRECTORY = dataDirectory;
  process.env.PORCHLIGHT_LIVE_NEWS = String(isLiveNews);

  const standInServer = await startStandInServer(dataDirectory, PORTS.standIns);
  registerCleanup(standInServer.close);
  await buildFunctions(isInteractive);
  await startEmulators({
    withFunctions: true,
    dataDirectory: isInteractive ? emulatorDataDirectory : undefined,
  });
  const context = createDevContext();
  await warmUpFunctions(context);
  return context;
}
