import type { Clock } from '../../domain/time';

/** Simulated milliseconds in one real millisecond. */
const SPEED = 4;

/** Runs faster than real time, and can jump forwards. A jump fires no timers. */
export class SimulatedClock implements Clock {
  private readonly jumps: { realMs: number; simulatedMs: number }[] = [];

  constructor(startMs: number) {
    this.jumps.push({ realMs: Date.now(), simulatedMs: startMs });
  }

  now = () => this.toSimulatedTime(Date.now());

  setTimer = (callback: () => void, delayMs: number) => {
    const timer = setTimeout(callback, delayMs / SPEED);
    return () => clearTimeout(timer);
  };

  /** Does nothing if `simulatedMs` has passed. */
  jumpToTime(simulatedMs: number) {
    if (simulatedMs > this.now()) {
      this.jumps.push({ realMs: Date.now(), simulatedMs });
    }
  }

  /** Converts a time of the Firestore emulator, whose clock cannot be set. */
  toSimulatedTime(realMs: number) {
    const jump = this.jumps.findLast(candidate => candidate.realMs <= realMs) ?? this.jumps[0];
    return Math.floor(jump.simulatedMs + (realMs - jump.realMs) * SPEED);
  }
}
