import { execFileSync } from 'node:child_process';
import { getOrigin, PORTS } from '../addresses';
import { findExecutable, SetupError } from '../launcher/prerequisites';
import { runPackageBinary, runScript } from '../launcher/runScript';
import { fetchInbox } from '../standIns/inbox';

const FORWARDED_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.standIns];

async function assertBackendRunning(): Promise<void> {
  try {
    await fetchInbox(getOrigin('standIns'));
  } catch {
    throw new SetupError('The emulators are not running. Start "npm run dev" in another terminal.');
  }
}

/** Makes 127.0.0.1 on each connected Android device reach this machine. */
function forwardAndroidPorts(): void {
  const deviceList = execFileSync('adb', ['devices'], { encoding: 'utf8' });
  for (const serial of deviceList.match(/^\S+(?=\tdevice\b)/gm) ?? []) {
    for (const port of FORWARDED_PORTS) {
      execFileSync('adb', ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
    }
  }
}

runScript(async () => {
  const [platform, ...args] = process.argv.slice(2);
  const requiredTool = platform === 'android' ? 'adb' : 'xcodebuild';
  if (!findExecutable(requiredTool)) {
    throw new SetupError(
      `${requiredTool} is not on PATH. See "On a phone" in docs/development.md.`,
    );
  }
  await assertBackendRunning();
  const exitCode = await runPackageBinary('react-native', [`run-${platform}`, ...args]);
  // run-android can boot a device, so the ports are forwarded after it.
  if (platform === 'android' && exitCode === 0) {
    forwardAndroidPorts();
  }
  return exitCode;
});
