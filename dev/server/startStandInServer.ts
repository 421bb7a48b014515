import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';
import { getOrigin, HOST } from '../addresses';
import { handleNewsRequest } from '../news/feedServer';
import { createDiskMediaStorage } from '../standIns/diskMediaStorage';
import { createSharedClock } from '../standIns/sharedClock';
import { createInboxRoutes } from './inboxRoutes';
import { createMediaRoutes } from './mediaRoutes';
import { createPushRoutes } from './pushRoutes';

interface StandInServer {
  origin: string;
  close(): Promise<void>;
}

/** Serves what the functions and all phones share. A `port` of 0 selects a free one. */
export async function startStandInServer(
  dataDirectory: string,
  port: number,
): Promise<StandInServer> {
  const app = express();
  const server = app.listen(port, HOST);
  await once(server, 'listening');
  const origin = `http://${HOST}:${(server.address() as AddressInfo).port}`;

  app.use(cors({ origin: getOrigin('preview') }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createInboxRoutes());
  app.use(createPushRoutes());
  app.use(
    createMediaRoutes(
      createDiskMediaStorage(dataDirectory, origin),
      createSharedClock(dataDirectory),
    ),
  );
  app.use((request, response, next) => handleNewsRequest(request, response) || next());

  return {
    origin,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
