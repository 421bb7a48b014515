import type { IceSettings } from '../../../domain/operations/calls';
import type { PeerConnection, SessionDescription } from '../../ports/calls';
import { createSerialQueue } from '../async';
import type { Signal } from './signalChannel';

export type CallRole = 'caller' | 'callee';

interface NegotiatorOptions {
  role: CallRole;
  connection: PeerConnection;
  sendSignal(signal: Signal): void;
  getIceSettings(): IceSettings;
}

/** Each method rejects if the connection refuses a session description. */
interface Negotiator {
  startNegotiation(): Promise<void>;
  restartIce(): Promise<void>;
  handleSignal(signal: Signal): Promise<void>;
}

/** Only the caller makes offers, one at a time, so offers never collide and no answer is stale. */
export function createNegotiator({
  role,
  connection,
  sendSignal,
  getIceSettings,
}: NegotiatorOptions): Negotiator {
  const enqueueTask = createSerialQueue();
  let isAwaitingAnswer = false;

  // Sending precedes setLocalDescription, which starts gathering, so no candidate overtakes it.
  async function publishDescription(type: SessionDescription['type'], sdp = ''): Promise<void> {
    sendSignal({ type, payload: sdp });
    await connection.setLocalDescription({ type, sdp });
  }

  async function sendOffer(options: { iceRestart: boolean }): Promise<void> {
    if (role === 'caller' && !isAwaitingAnswer) {
      isAwaitingAnswer = true;
      connection.setConfiguration(getIceSettings());
      await publishDescription('offer', (await connection.createOffer(options)).sdp);
    }
  }

  async function acceptOffer(sdp: string): Promise<void> {
    connection.setConfiguration(getIceSettings());
    await connection.setRemoteDescription({ type: 'offer', sdp });
    await publishDescription('answer', (await connection.createAnswer()).sdp);
  }

  async function acceptAnswer(sdp: string): Promise<void> {
    await connection.setRemoteDescription({ type: 'answer', sdp });
    isAwaitingAnswer = false;
  }

  // A candidate from before an ICE restart is refused, and the others can still connect.
  async function addCandidate(json: string): Promise<void> {
    try {
      await connection.addIceCandidate(JSON.parse(json));
    } catch (error) {
      console.warn('addIceCandidate failed', error);
    }
  }

  function handleSignal({ type, payload }: Signal): Promise<void> {
    switch (type) {
      case 'offer':
        return acceptOffer(payload);
      case 'answer':
        return acceptAnswer(payload);
      case 'candidate':
        return addCandidate(payload);
      case 'restart':
        return sendOffer({ iceRestart: true });
    }
  }

  async function restartIce(): Promise<void> {
    if (role === 'caller') {
      await sendOffer({ iceRestart: true });
    } else {
      sendSignal({ type: 'restart', payload: '' });
    }
  }

  return {
    startNegotiation: () => enqueueTask(() => sendOffer({ iceRestart: false })),
    restartIce: () => enqueueTask(restartIce),
    handleSignal: signal => enqueueTask(() => handleSignal(signal)),
  };
}
