import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { PROJECT_ID } from '../../dev/addresses';
import { SeededRandom } from '../bench/support/seededRandom';
import { InMemoryMediaStorage } from '../support/inMemoryMedia';
import { createTestServer } from '../support/testServer';
import { getMorningTime } from './calendar';
import { FaultInjector } from './faultInjector';
import { PrivacyMonitor } from './members/privacyMonitor';
import { Results } from './results';
import { SimulatedClock } from './simulatedClock';

export type Environment = ReturnType<typeof createEnvironment>;

/** Returns a generator whose draws do not disturb the sequence of `parent`. */
export function forkRandom(parent: SeededRandom) {
  return new SeededRandom(parent.drawIndex(2 ** 32));
}

/** What the simulated server and all devices share. */
export function createEnvironment(random: SeededRandom) {
  const clock = new SimulatedClock(getMorningTime(0));
  const results = new Results();
  const server = {
    ...createTestServer('simulation'),
    clock,
    mediaStorage: new InMemoryMediaStorage(clock),
    // The Auth emulator signs every client in to its default project.
    auth: getAuth(initializeApp({ projectId: PROJECT_ID })),
  };
  return {
    clock,
    results,
    server,
    random,
    privacy: new PrivacyMonitor(results),
    faults: new FaultInjector(random, results),
  };
}
