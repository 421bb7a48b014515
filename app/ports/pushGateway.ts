import type { Unsubscribe } from './subscription';

export interface PushTokens {
  pushToken: string;
  /** The PushKit token on iOS, null on Android. */
  voipToken: string | null;
}

/** The device side of the operator's push service. Each event supports several listeners. */
export interface PushGateway {
  /** Calls `listener` with this installation's tokens when they are known, and on each rotation. */
  onTokens(listener: (tokens: PushTokens) => void): Unsubscribe;
  /** Starts delivery of the pushes addressed to `token`. Idempotent, and outlives a restart. */
  register(token: string): Promise<void>;
  /**
   * Reports the data of each push, in the foreground, in the background and in a headless start.
   * The adapter keeps the process alive until the promises of all listeners settle.
   */
  onMessage(listener: (data: unknown) => Promise<void>): Unsubscribe;
  /** Reports the data of a push that the push service displayed itself and the user opened. */
  onOpen(listener: (data: unknown) => void): Unsubscribe;
}
