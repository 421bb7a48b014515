import { getOrigin, PORTS } from '../../../dev/addresses';
import { registerCleanup } from '../../../dev/launcher/runScript';
import { createGrpcProxy } from './createGrpcProxy';
import { openEndpoint } from './endpoint';

/** Routes the client SDK of this process's children through a proxy. Call it inside runScript. */
export async function startClientProxy() {
  const { port, closeEndpoint } = await openEndpoint(createGrpcProxy(getOrigin('firestore')));
  process.env.PORCHLIGHT_CLIENT_PROXY_PORT = String(port);
  registerCleanup(closeEndpoint);
}

/** Benchmarks start no proxy, because it would add to their latencies. */
export function getClientFirestorePort() {
  return Number(process.env.PORCHLIGHT_CLIENT_PROXY_PORT ?? PORTS.firestore);
}
