import fs from 'node:fs';
import path from 'node:path';
import { Filter, Firestore } from 'firebase-admin/firestore';
import type { IndexDefinitions } from '../../dev/indexes/isQueryIndexed';
import {
  createQueryLogger,
  findUnindexedQueries,
  observeRequests,
} from '../../dev/indexes/queryLog';
import { setUpTempDirectory } from '../support/tempDirectory';

type QueryBuilder = (db: Firestore) => { get(): Promise<unknown> };

const NEWEST_FIRST = { fieldPath: 'created_at', order: 'DESCENDING' };

const DEFINITIONS: IndexDefinitions = {
  indexes: [
    [{ fieldPath: 'author', order: 'ASCENDING' }, NEWEST_FIRST],
    [{ fieldPath: 'tags', arrayConfig: 'CONTAINS' }, NEWEST_FIRST],
  ].map(fields => ({ collectionGroup: 'posts', queryScope: 'COLLECTION', fields })),
  fieldOverrides: [
    { collectionGroup: 'posts', fieldPath: 'content', indexes: [] },
    {
      collectionGroup: 'posts',
      fieldPath: 'editor',
      indexes: [{ queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' }],
    },
    { collectionGroup: 'counters', fieldPath: '*', indexes: [] },
  ],
};

const getPosts = (db: Firestore) => db.collection('posts');
const getNewestPosts = (db: Firestore) => getPosts(db).orderBy('created_at', 'desc');

const INDEXED_QUERIES: Record<string, QueryBuilder> = {
  'no filter': db => db.collection('counters'),
  'a range on one field': db => getPosts(db).where('score', '>', 1),
  'only equalities': db => getPosts(db).where('author', 'in', ['a']).where('closed_at', '==', null),
  'a declared composite index': db => getNewestPosts(db).where('author', '==', 'a'),
  'two mergeable composite indexes': db =>
    getNewestPosts(db).where('author', '==', 'a').where('tags', 'array-contains', 'b'),
  'a declared collection group index': db => db.collectionGroup('posts').where('editor', '==', 'a'),
};

const UNINDEXED_QUERIES: Record<string, QueryBuilder> = {
  'an equality and an order': db => getNewestPosts(db).where('state', '==', 'open'),
  'an equality and a range': db => getPosts(db).where('author', '==', 'a').where('score', '>', 1),
  'the opposite direction': db => getPosts(db).where('author', '==', 'a').orderBy('created_at'),
  'an equality on an array index': db => getNewestPosts(db).where('tags', '==', ['a']),
  'an exempted field': db => getPosts(db).where('content', '==', 'a'),
  'a subfield of an exempted map': db => getPosts(db).orderBy('content.title'),
  'a field exempted by a wildcard': db => db.collection('counters').where('count', '>', 1),
  'an undeclared collection group index': db =>
    db.collectionGroup('posts').where('author', '==', 'a'),
  'a count on an exempted field': db => getPosts(db).where('content', '==', 'a').count(),
  'one unindexed branch of an OR': db =>
    getNewestPosts(db).where(
      Filter.or(Filter.where('author', '==', 'a'), Filter.where('state', '==', 'open')),
    ),
};

const logFile = path.join(setUpTempDirectory(), 'queries.jsonl');

async function checkQuery(buildQuery: QueryBuilder) {
  fs.writeFileSync(logFile, '');
  const db = new Firestore({ projectId: 'demo-index-check' });
  observeRequests(db, createQueryLogger('test', logFile));
  await buildQuery(db).get();
  await db.terminate();
  return findUnindexedQueries(logFile, DEFINITIONS);
}

test.each(Object.entries(INDEXED_QUERIES))('accepts a query with %s', async (_name, buildQuery) => {
  expect(await checkQuery(buildQuery)).toEqual({ queryCount: 1, descriptions: [] });
});

test.each(Object.entries(UNINDEXED_QUERIES))(
  'reports a query with %s',
  async (_name, buildQuery) => {
    expect((await checkQuery(buildQuery)).descriptions).toHaveLength(1);
  },
);

test('the report names the fields of the missing index and the source of the query', async () => {
  const { descriptions } = await checkQuery(db => getNewestPosts(db).where('state', '==', 'open'));

  expect(descriptions).toEqual([
    'posts (COLLECTION): state ==, created_at DESCENDING, __name__ DESCENDING [test]',
  ]);
});
