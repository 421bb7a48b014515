import type { CallPorts } from '../../ports/calls';
import { createSystemCallScreen } from './createSystemCallScreen';
import { webRtc } from './webRtc';

export function createNativeCallPorts(): CallPorts {
  return { systemScreen: createSystemCallScreen(), webRtc };
}
