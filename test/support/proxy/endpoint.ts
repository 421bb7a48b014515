import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import { HOST } from '../../../dev/addresses';

export type Endpoint = Awaited<ReturnType<typeof openEndpoint>>;

/** Listens on a free loopback port for one launch of one app, whose connections it can reset. */
export async function openEndpoint(server: Server) {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(0, HOST), 'listening');

  function resetConnections() {
    sockets.forEach(socket => socket.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    resetConnections,
    closeEndpoint() {
      server.close();
      resetConnections();
    },
  };
}
