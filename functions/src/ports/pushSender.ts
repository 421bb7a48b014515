import type { Device } from '../../../domain/documents/device';
import type { PushPayload } from '../../../domain/push';

export type PushTarget = Pick<Device, 'push_token' | 'voip_token' | 'platform'>;

export interface PushSender {
  /**
   * Sends `payload` as a high-priority, data-only push. On iOS, a "call_started" payload goes to
   * `voip_token`. Resolves to "invalid_token" if the service no longer knows the device.
   */
  sendPush(target: PushTarget, payload: PushPayload): Promise<'sent' | 'invalid_token'>;
}
