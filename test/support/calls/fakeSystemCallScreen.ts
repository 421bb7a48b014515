import type { SystemCallEvent, SystemCallScreen, SystemEndReason } from '../../../app/ports/calls';
import type { CallPush } from '../../../domain/push';

/** An in-memory system call screen. `emitEvent` is the member operating it. */
export class FakeSystemCallScreen implements SystemCallScreen {
  /** The displayed calls, by id. */
  readonly calls = new Map<string, 'ringing' | 'joined' | 'connected'>();
  /** Every call that has rung, oldest first. */
  readonly rungCallIds: string[] = [];
  readonly endReasons = new Map<string, SystemEndReason>();
  isAccountEnabled = true;
  isMuted = false;
  isSpeakerOn = false;
  private listener?: (event: SystemCallEvent) => void;
  private readonly queuedEvents: SystemCallEvent[] = [];

  /** Queues `event` if the app has not started listening. */
  emitEvent(event: SystemCallEvent) {
    if (event.type === 'displayed') {
      this.reportIncomingCall(event.push);
    } else if (event.type === 'ended') {
      this.calls.delete(event.callId);
    }
    if (this.listener) {
      this.listener(event);
    } else {
      this.queuedEvents.push(event);
    }
  }

  startListening(listener: (event: SystemCallEvent) => void) {
    this.listener = listener;
    this.queuedEvents.splice(0).forEach(listener);
  }

  async isEnabled() {
    return this.isAccountEnabled;
  }

  async openSetup() {
    this.isAccountEnabled = true;
  }

  reportIncomingCall({ call_id }: CallPush) {
    if (this.isAccountEnabled && !this.calls.has(call_id)) {
      this.calls.set(call_id, 'ringing');
      this.rungCallIds.push(call_id);
    }
  }

  reportJoinedCall(callId: string) {
    if (this.isAccountEnabled) {
      this.calls.set(callId, 'joined');
    }
  }

  reportConnectedCall(callId: string) {
    if (this.calls.has(callId)) {
      this.calls.set(callId, 'connected');
    }
  }

  reportEndedCall(callId: string, reason: SystemEndReason) {
    if (this.calls.delete(callId)) {
      this.endReasons.set(callId, reason);
    }
  }

  setMuted(_callId: string, isMuted: boolean) {
    this.isMuted = isMuted;
  }

  async setSpeakerOn(_callId: string, isSpeakerOn: boolean) {
    this.isSpeakerOn = isSpeakerOn;
  }
}
