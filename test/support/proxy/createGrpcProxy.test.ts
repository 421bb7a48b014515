import { once } from 'node:events';
import { connect, createServer } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { HOST } from '../../../dev/addresses';
import { createGrpcProxy } from './createGrpcProxy';
import { openEndpoint } from './endpoint';

const VALID_FRAME = Buffer.from([0, 0, 0, 0, 2, 0x12, 0x00]);

/** Returns what a client receives through the proxy when the emulator responds with `chunks`. */
async function requestThroughProxy(chunks: Buffer[]) {
  const emulator = await openEndpoint(
    createServer((_request, response) => {
      chunks.forEach(chunk => response.write(chunk));
      response.addTrailers({ 'grpc-status': '0' });
      response.end();
    }),
  );
  const proxy = await openEndpoint(createGrpcProxy(`http://${HOST}:${emulator.port}`));
  const session = connect(`http://${HOST}:${proxy.port}`);
  const stream = session.request({ ':method': 'POST', ':path': '/Listen' }).end();

  const [body, [trailers]] = await Promise.all([buffer(stream), once(stream, 'trailers')]);

  session.destroy();
  proxy.closeEndpoint();
  emulator.closeEndpoint();
  return { body, status: trailers['grpc-status'] };
}

test('a frame that arrives in two chunks is forwarded with its status', async () => {
  const response = await requestThroughProxy([VALID_FRAME.subarray(0, 3), VALID_FRAME.subarray(3)]);

  expect(response).toEqual({ body: VALID_FRAME, status: '0' });
});

test.each([
  ['length', [0, 0x2a, 0x02, 0xec, 0x07]],
  ['compression flag', [0x12, 0, 0, 0, 2]],
])('a header with an invalid %s ends the call as UNAVAILABLE', async (_field, header) => {
  const response = await requestThroughProxy([Buffer.from([...VALID_FRAME, ...header])]);

  expect(response).toEqual({ body: Buffer.alloc(0), status: '14' });
});
