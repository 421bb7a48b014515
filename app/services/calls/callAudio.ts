import type { CallAudio } from '../../ports/calls';
import { updateVoice } from '../../redux/slices/voiceSlice';
import type { CallMachine } from './callMachine';

/** Stops voice notes until the call ends. A running recording is kept as a draft. */
export async function reserveAudio({ session, addCleanup }: CallMachine): Promise<void> {
  session.store.dispatch(updateVoice({ isAudioReserved: true }));
  addCleanup(() => session.store.dispatch(updateVoice({ isAudioReserved: false })));
  await session.stopAudio();
}

async function openPermittedAudio(call: CallMachine): Promise<CallAudio | null> {
  const { permissions, calls } = call.session.ports;
  try {
    if ((await permissions.requestPermission('microphone')) !== 'granted') {
      call.endCall('microphone_denied');
    }
    return call.hasEnded() ? null : await calls.webRtc.openCallAudio();
  } catch (error) {
    console.warn('openCallAudio failed', error);
    call.endCall('microphone_failed');
    return null;
  }
}

/** Holds the microphone until the call ends. Returns null if the call has ended, for any cause. */
export async function acquireAudio(call: CallMachine): Promise<CallAudio | null> {
  const audio = await openPermittedAudio(call);
  call.addCleanup(() => audio?.releaseAudio());
  if (!audio || call.hasEnded()) {
    return null;
  }
  call.observeState(({ isMuted, isOnHold }) => {
    audio.setMicrophoneEnabled(!isMuted && !isOnHold);
    audio.setPlaybackEnabled(!isOnHold);
  });
  return audio;
}
