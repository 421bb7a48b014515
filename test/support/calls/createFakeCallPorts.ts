import type { CallPorts } from '../../../app/ports/calls';
import { FakeSystemCallScreen } from './fakeSystemCallScreen';
import { FakeWebRtc } from './fakeWebRtc';

export function createFakeCallPorts() {
  return { systemScreen: new FakeSystemCallScreen(), webRtc: new FakeWebRtc() } satisfies CallPorts;
}
