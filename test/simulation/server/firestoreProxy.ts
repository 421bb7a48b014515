import {
  connect,
  createServer,
  type ClientHttp2Stream,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2';
import { GrpcStatus } from 'firebase-admin/firestore';
import { getOrigin } from '../../../dev/addresses';
import type { FaultInjector } from '../faultInjector';
import { openEndpoint } from './endpoint';
import { createFrameSplitter, isSnapshotMarker } from './grpcFrames';

const LISTEN_STREAM_PATH = '/google.firestore.v1.Firestore/Listen';
const WRITE_STREAM_PATH = '/google.firestore.v1.Firestore/Write';

function ignoreError() {}

/** Under lock contention the emulator's rules fail to get() an existing document, and deny. */
function correctStatus(headers: IncomingHttpHeaders) {
  const message = decodeURIComponent(String(headers['grpc-message']));
  return /Service call error.*"(conversations|users)"/s.test(message)
    ? { ...headers, 'grpc-status': String(GrpcStatus.UNAVAILABLE) }
    : headers;
}

/** Forwards one gRPC call. `onFrame` sees each message of the response before the device does. */
function forwardCall(
  deviceStream: ServerHttp2Stream,
  emulatorStream: ClientHttp2Stream,
  onFrame: (frame: Buffer) => 'forward' | 'drop',
) {
  const isDeviceConnected = () => !deviceStream.destroyed && !deviceStream.closed;
  const splitFrames = createFrameSplitter();
  let trailers: IncomingHttpHeaders = {};

  deviceStream.pipe(emulatorStream);
  deviceStream.on('error', ignoreError);
  deviceStream.on('wantTrailers', () => deviceStream.sendTrailers(trailers));
  // Ended, not cancelled: while it has a cancelled listener, the emulator fails others' commits.
  deviceStream.on('close', () => emulatorStream.end());

  emulatorStream.on('response', headers => {
    const isComplete = 'grpc-status' in headers;
    if (isDeviceConnected()) {
      deviceStream.respond(correctStatus(headers), {
        endStream: isComplete,
        waitForTrailers: !isComplete,
      });
    }
  });
  emulatorStream.on('data', (chunk: Buffer) => {
    for (const frame of splitFrames(chunk)) {
      if (isDeviceConnected() && onFrame(frame) === 'forward') {
        deviceStream.write(frame);
      }
    }
  });
  emulatorStream.on('trailers', received => {
    trailers = correctStatus(received);
  });
  emulatorStream.on('end', () => deviceStream.end());
  emulatorStream.on('error', error => deviceStream.destroy(error));
}

/**
 * One app's link to the Firestore emulator. It reports all that the app receives, and at times
 * resets the connection in place of acknowledging a committed write.
 */
export async function openFirestoreProxy(
  faults: FaultInjector,
  onResponse: (text: string) => void,
) {
  const emulatorSession = connect(getOrigin('firestore'));
  const server = createServer();
  const endpoint = await openEndpoint(server);

  server.on('close', () => emulatorSession.close());
  server.on('stream', (deviceStream, headers) => {
    const path = headers[':path'];
    let frameCount = 0;
    let markerCount = 0;
    forwardCall(deviceStream, emulatorSession.request(headers), frame => {
      frameCount += 1;
      markerCount = path === LISTEN_STREAM_PATH && isSnapshotMarker(frame) ? markerCount + 1 : 0;
      // The emulator sends every device a marker for every commit. Consecutive ones say nothing new.
      if (markerCount > 1) {
        return 'drop';
      }
      onResponse(frame.toString('latin1'));
      // The first response of a write stream is its handshake.
      const isAcknowledgement = path === WRITE_STREAM_PATH && frameCount > 1;
      if (isAcknowledgement && faults.drawFault('dropWriteAcknowledgement')) {
        endpoint.resetConnections();
        return 'drop';
      }
      return 'forward';
    });
  });
  return endpoint;
}
