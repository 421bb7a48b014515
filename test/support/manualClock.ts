import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../../domain/time';

interface Timer {
  dueMs: number;
  callback(): void;
}

/** A Clock that moves only when a test moves it. */
export class ManualClock implements Clock {
  private nowMs: number;
  private timers: Timer[] = [];
  private timerListeners: (() => void)[] = [];

  constructor(startMs = Date.now()) {
    this.nowMs = startMs;
  }

  now = () => this.nowMs;

  setTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueMs: this.nowMs + Math.max(0, delayMs), callback };
    this.timers = [...this.timers, timer].sort((first, second) => first.dueMs - second.dueMs);
    this.timerListeners.splice(0).forEach(listener => listener());
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  };

  get pendingTimerCount() {
    return this.timers.length;
  }

  /** Sets the time, forwards or backwards, and discards the pending timers. */
  resetTime(nowMs = Date.now()) {
    this.nowMs = nowMs;
    this.timers = [];
  }

  /** Fires the timers that fall due, in order, and flushes promise continuations after each. */
  async advance(durationMs: number) {
    const endMs = this.nowMs + durationMs;
    while (this.timers.length > 0 && this.timers[0].dueMs <= endMs) {
      const [timer] = this.timers.splice(0, 1);
      this.nowMs = timer.dueMs;
      timer.callback();
      await setImmediate();
    }
    this.nowMs = Math.max(this.nowMs, endMs);
  }

  /** Resolves once at least one timer is pending. */
  async waitForTimer() {
    if (this.timers.length === 0) {
      await new Promise<void>(resolve => this.timerListeners.push(resolve));
    }
  }

  /** Advances to each timer as soon as it is set, until `work` settles. Returns its result. */
  async advanceUntilSettled<Result>(work: Promise<Result>) {
    const settlement = Promise.allSettled([work]).then(() => 'settled');
    while ((await Promise.race([settlement, this.waitForTimer()])) !== 'settled') {
      await this.advance((this.timers[0]?.dueMs ?? this.nowMs) - this.nowMs);
    }
    return work;
  }
}
