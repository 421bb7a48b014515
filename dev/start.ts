import path from 'node:path';
import { parseArgs } from 'node:util';
import { getOrigin, PORTS } from './addresses';
import { ROOT_DIRECTORY } from './launcher/paths';
import { assertEmulatorPrerequisites, assertPortsAvailable } from './launcher/prerequisites';
import { registerCleanup, runScript } from './launcher/runScript';
import { scheduleSweeps } from './launcher/scheduleSweeps';
import { startBackend } from './launcher/startBackend';
import { EMULATOR_LOG_FILE } from './launcher/startEmulators';
import { startDevelopmentPreview } from './launcher/startPreview';
import { deleteNews } from './news/deleteNews';
import { seedMembers } from './seed/seedMembers';

runScript(async () => {
  const { values } = parseArgs({ options: { 'live-news': { type: 'boolean' } } });
  assertEmulatorPrerequisites();
  await assertPortsAvailable(Object.values(PORTS));

  console.log('[1/4] Starting the Auth, Firestore and Functions emulators (about 30 s)');
  const context = await startBackend({
    dataDirectory: path.join(ROOT_DIRECTORY, '.dev-data'),
    isInteractive: true,
    isLiveNews: values['live-news'],
  });
  console.log('[2/4] Seeding the test members');
  await seedMembers(context);
  console.log('[3/4] Running the scheduled jobs');
  await deleteNews(context);
  await scheduleSweeps(context);
  console.log('[4/4] Starting the browser preview');
  await startDevelopmentPreview();

  console.log(`\nPorchlight is running at ${getOrigin('preview')}\n`);
  console.log(`Server log: ${path.relative(ROOT_DIRECTORY, EMULATOR_LOG_FILE)}. Ctrl-C stops it.`);
  registerCleanup(() => console.log('\nSaving the data and stopping'));
  // runScript exits on a signal.
  await new Promise(() => {});
});
