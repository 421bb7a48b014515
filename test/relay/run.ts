import { assertPortsAvailable } from '../../dev/launcher/prerequisites';
import { runPackageBinary, runScript } from '../../dev/launcher/runScript';
import { startBrowserStack } from '../e2e/support/startBrowserStack';
import { createRunDirectory } from '../support/runDirectory';
import { findTurnServer, TURN_PORT, TURN_SECRET, TURN_URL } from './turnServer';

runScript(async () => {
  findTurnServer();
  await assertPortsAvailable([TURN_PORT]);
  process.env.PORCHLIGHT_TURN_URL = TURN_URL;
  process.env.PORCHLIGHT_TURN_SECRET = TURN_SECRET;

  console.log('Building the app and starting the Firebase emulators');
  await startBrowserStack(createRunDirectory());
  return runPackageBinary('playwright', ['test', ...process.argv.slice(2), '--project=relay']);
});
