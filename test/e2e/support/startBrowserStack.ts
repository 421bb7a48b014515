import path from 'node:path';
import { PORTS } from '../../../dev/addresses';
import { assertPortsAvailable, findChromium } from '../../../dev/launcher/prerequisites';
import { startBackend } from '../../../dev/launcher/startBackend';
import { startProductionPreview } from '../../../dev/launcher/startPreview';

/** Starts everything that the browser tests need, with all of its files in `runDirectory`. */
export async function startBrowserStack(runDirectory: string) {
  findChromium();
  await assertPortsAvailable([PORTS.preview]);
  await startProductionPreview(path.join(runDirectory, 'browser'));
  await startBackend({ dataDirectory: runDirectory, isInteractive: false });
}
