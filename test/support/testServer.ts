import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { terminate, type Firestore } from 'firebase/firestore';
import { createQueryLogger, observeRequests } from '../../dev/indexes/queryLog';
import type { ServerContext } from '../../functions/src/core/context';
import { FEEDS } from '../../functions/src/news/publishers';
import type { ServerPorts } from '../../functions/src/ports';
import { createClientFirestore, type SignInProvider } from './clientFirestore';
import { InMemoryMediaStorage } from './inMemoryMedia';
import { InMemoryPushSender } from './inMemoryPush';
import { ManualClock } from './manualClock';
import { RecordingGuide, RecordingMailer, RecordingSmsSender } from './recordingProviders';
import { createServerActions } from './serverActions';

function createTestPorts() {
  const clock = new ManualClock();
  const iceProvider: ServerPorts['iceProvider'] = {
    createIceSettings: ({ requiresRelay }) => ({
      iceServers: [],
      iceTransportPolicy: requiresRelay ? 'relay' : 'all',
    }),
  };
  const fetchFeed: ServerPorts['fetchFeed'] = async () => new Response(null, { status: 404 });
  return {
    clock,
    hashSecret: 'test-hash-secret',
    mailer: new RecordingMailer(),
    smsSender: new RecordingSmsSender(),
    pushSender: new InMemoryPushSender(),
    mediaStorage: new InMemoryMediaStorage(clock),
    guide: new RecordingGuide(),
    iceProvider,
    feeds: FEEDS,
    fetchFeed,
  } satisfies ServerPorts;
}

/** Returns a ServerContext on a new, empty emulator project. The caller must close it. */
export function createTestServer(querySource = 'test server') {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run this test through test/run.ts.');
  }
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  const clients: Firestore[] = [];
  const context = { ...createTestPorts(), db: getFirestore(app), auth: getAuth(app) };
  observeRequests(context.db, createQueryLogger(querySource));

  return Object.assign(context satisfies ServerContext, {
    ...createServerActions(context),
    projectId,

    connectClient(userId: string | null, provider: SignInProvider = 'custom') {
      const client = createClientFirestore(projectId, userId, provider);
      clients.push(client);
      return client;
    },

    async close() {
      await Promise.all(clients.map(terminate));
      await context.db.terminate();
      await deleteApp(app);
    },
  });
}

export type TestServer = ReturnType<typeof createTestServer>;

/** One server for a Jest file. Each test gets new ports and a new clock; documents remain. */
export function setUpTestServer(): TestServer {
  const server = createTestServer(path.basename(expect.getState().testPath!));
  afterEach(() => {
    Object.assign(server, createTestPorts());
  });
  afterAll(() => server.close());
  return server;
}
