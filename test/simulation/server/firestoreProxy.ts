import type { IncomingHttpHeaders } from 'node:http2';
import { getOrigin } from '../../../dev/addresses';
import {
  createGrpcProxy,
  UNAVAILABLE_STATUS,
  type CallInterceptor,
} from '../../support/proxy/createGrpcProxy';
import { openEndpoint } from '../../support/proxy/endpoint';
import { isSnapshotMarker } from '../../support/proxy/grpcFrames';
import type { FaultInjector } from '../faultInjector';

const LISTEN_STREAM_PATH = '/google.firestore.v1.Firestore/Listen';
const WRITE_STREAM_PATH = '/google.firestore.v1.Firestore/Write';

/** Under lock contention the emulator's rules fail to get() an existing document, and deny. */
function rewriteStatus(headers: IncomingHttpHeaders) {
  const message = decodeURIComponent(String(headers['grpc-message']));
  return /Service call error.*"(conversations|users)"/s.test(message)
    ? { ...headers, ...UNAVAILABLE_STATUS }
    : headers;
}

/**
 * One app's link to the Firestore emulator. It reports all that the app receives, and at times
 * resets the connection in place of acknowledging a committed write.
 */
export async function openFirestoreProxy(
  faults: FaultInjector,
  onResponse: (text: string) => void,
) {
  const endpoint = await openEndpoint(createGrpcProxy(getOrigin('firestore'), createInterceptor));

  function createInterceptor(methodPath: string): CallInterceptor {
    let frameCount = 0;
    let markerCount = 0;

    function shouldForwardFrame(frame: Buffer) {
      frameCount += 1;
      markerCount =
        methodPath === LISTEN_STREAM_PATH && isSnapshotMarker(frame) ? markerCount + 1 : 0;
      // The emulator sends every device a marker for every commit. Consecutive ones say nothing new.
      if (markerCount > 1) {
        return false;
      }
      onResponse(frame.toString('latin1'));
      // The first response of a write stream is its handshake.
      const isAcknowledgement = methodPath === WRITE_STREAM_PATH && frameCount > 1;
      if (isAcknowledgement && faults.drawFault('dropWriteAcknowledgement')) {
        endpoint.resetConnections();
        return false;
      }
      return true;
    }

    return { shouldForwardFrame, rewriteStatus };
  }

  return endpoint;
}
