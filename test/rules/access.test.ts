import fs from 'node:fs';
import path from 'node:path';
import {
  collectionGroup,
  deleteDoc,
  doc,
  FieldValue,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  type DocumentReference,
} from 'firebase/firestore';
import { ROOT_DIRECTORY } from '../../dev/launcher/paths';
import type { SignInProvider } from '../support/clientFirestore';
import { setUpTestServer } from '../support/testServer';
import { ACCESS_TABLE, ACTORS, type AccessRow, type Action, type ActorName } from './accessTable';
import { getOutcome } from './support';

interface Actor {
  userId: string | null;
  role?: string;
  status?: string;
  provider?: SignInProvider;
}

// Captures the last path segment in getCollection(context, '…') and .collection('…').
const SERVER_COLLECTION_PATTERN =
  /[cC]ollection(?:<.*>)?\(\s*(?:context,\s*)?['`](?:[^'`]*\/)?(\w+)['`]/g;

const server = setUpTestServer();

const REQUESTS: Record<Action, (ref: DocumentReference, row: AccessRow) => Promise<unknown>> = {
  get: ref => getDocFromServer(ref),
  list: (ref, { filter }) => getDocsFromServer(filter ? query(ref.parent, filter) : ref.parent),
  listAll: ref => getDocsFromServer(ref.parent),
  update: (ref, { data, changes = data }) => updateDoc(ref, changes),
  delete: ref => deleteDoc(ref),
  // Last, because it removes the document that the other requests need.
  async create(ref, { data }) {
    await server.db.doc(ref.path).delete();
    await setDoc(ref, data);
  },
};

function getCollectionId(row: AccessRow) {
  return row.path.split('/').at(-2)!;
}

/** The admin SDK does not accept the client SDK's serverTimestamp(). */
function replaceServerTimestamps(data: AccessRow['data']) {
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) => [
      field,
      value instanceof FieldValue ? new Date() : value,
    ]),
  );
}

async function seedDocuments({ userId, role = 'member', status = 'active' }: Actor) {
  const batch = server.db.batch();
  for (const row of ACCESS_TABLE) {
    batch.set(server.db.doc(row.path), replaceServerTimestamps(row.data));
  }
  if (userId !== null) {
    batch.set(server.db.doc(`users/${userId}`), { role, status }, { merge: true });
  }
  await batch.commit();
}

describe.each(Object.keys(ACTORS) as ActorName[])('%s', actorName => {
  const actor: Actor = ACTORS[actorName];
  const client = server.connectClient(actor.userId, actor.provider);

  beforeEach(() => seedDocuments(actor));

  test.each(ACCESS_TABLE)('has only the listed access to $path', async row => {
    const outcomes: Record<string, string> = {};
    const expectedOutcomes: Record<string, string> = {};

    for (const action of Object.keys(REQUESTS) as Action[]) {
      outcomes[action] = await getOutcome(REQUESTS[action](doc(client, row.path), row));
      expectedOutcomes[action] = row.allowed[action]?.includes(actorName) ? 'allowed' : 'denied';
    }

    expect(outcomes).toEqual(expectedOutcomes);
  });

  test.each(['messages', 'activity', 'signals'])(
    'cannot query the collection group %s',
    async collectionId => {
      expect(await getOutcome(getDocsFromServer(collectionGroup(client, collectionId)))).toBe(
        'denied',
      );
    },
  );
});

describe('the access table', () => {
  const listedCollections = ACCESS_TABLE.map(getCollectionId);

  function findUnlistedCollections(source: string, pattern: RegExp) {
    const names = [...source.matchAll(pattern)].map(([, name]) => name);
    expect(names).toContain('users');
    return names.filter(name => !listedCollections.includes(name));
  }

  test('lists every collection of firestore.rules', () => {
    const rules = fs.readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');

    expect(findUnlistedCollections(rules, /match \/(\w+)\/\{\w+\} \{/g)).toEqual([]);
  });

  test('lists every collection that the server opens', () => {
    const sourceDirectory = path.join(ROOT_DIRECTORY, 'functions/src');
    const source = fs
      .readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
      .filter(file => file.endsWith('.ts'))
      .map(file => fs.readFileSync(path.join(sourceDirectory, file), 'utf8'))
      .join('\n');

    expect(findUnlistedCollections(source, SERVER_COLLECTION_PATTERN)).toEqual([]);
  });
});
