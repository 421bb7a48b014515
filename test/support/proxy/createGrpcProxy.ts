import {
  connect,
  createServer,
  type ClientHttp2Stream,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2';
import { GrpcStatus } from 'firebase-admin/firestore';
import { createFrameSplitter } from './grpcFrames';

export const UNAVAILABLE_STATUS = { 'grpc-status': String(GrpcStatus.UNAVAILABLE) };

export interface CallInterceptor {
  /** Sees each message of the response before the client does. */
  shouldForwardFrame?(frame: Buffer): boolean;
  rewriteStatus?(headers: IncomingHttpHeaders): IncomingHttpHeaders;
}

function ignoreError() {}

function forwardCall(
  clientStream: ServerHttp2Stream,
  emulatorStream: ClientHttp2Stream,
  { shouldForwardFrame = () => true, rewriteStatus = headers => headers }: CallInterceptor,
) {
  const isClientConnected = () => clientStream.writable && !clientStream.closed;
  const splitFrames = createFrameSplitter();
  let trailers: IncomingHttpHeaders | undefined;

  clientStream.pipe(emulatorStream);
  clientStream.on('error', ignoreError);
  clientStream.on('wantTrailers', () => clientStream.sendTrailers(trailers ?? {}));
  // Ended, not cancelled: while it has a cancelled listener, the emulator fails others' commits.
  clientStream.on('close', () => emulatorStream.end());

  emulatorStream.on('response', headers => {
    const isComplete = 'grpc-status' in headers;
    if (isClientConnected()) {
      clientStream.respond(rewriteStatus(headers), {
        endStream: isComplete,
        waitForTrailers: !isComplete,
      });
    }
  });
  emulatorStream.on('data', (chunk: Buffer) => {
    const frames = isClientConnected() ? splitFrames(chunk) : [];
    if (frames === null) {
      trailers = UNAVAILABLE_STATUS;
      clientStream.end();
      return;
    }
    for (const frame of frames) {
      if (isClientConnected() && shouldForwardFrame(frame)) {
        clientStream.write(frame);
      }
    }
  });
  emulatorStream.on('trailers', received => {
    trailers ??= rewriteStatus(received);
  });
  emulatorStream.on('end', () => clientStream.end());
  emulatorStream.on('error', error => clientStream.destroy(error));
}

/**
 * Returns a server that forwards gRPC calls to `emulatorOrigin`, and ends a corrupt response with
 * UNAVAILABLE, after which the SDK reconnects at once. The emulator can corrupt a Listen stream when
 * a listener starts during a commit (firebase/firebase-tools#8654). The SDK would read that as
 * RESOURCE_EXHAUSTED, and back off for a minute.
 */
export function createGrpcProxy(
  emulatorOrigin: string,
  createInterceptor: (methodPath: string) => CallInterceptor = () => ({}),
) {
  const emulatorSession = connect(emulatorOrigin);
  const server = createServer();
  emulatorSession.on('error', ignoreError);
  server.on('close', () => emulatorSession.close());
  server.on('stream', (clientStream, headers) =>
    forwardCall(
      clientStream,
      emulatorSession.request(headers),
      createInterceptor(headers[':path']!),
    ),
  );
  return server;
}
