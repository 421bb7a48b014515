import fs from 'node:fs';
import path from 'node:path';
import { systemClock, type Clock } from '../../domain/time';

export interface SharedClock extends Clock {
  getOffset(): number;
  advance(durationMs: number): void;
  resetOffset(): void;
}

/** The system time plus an offset. The offset is in a file, so every server process sees it. */
export function createSharedClock(dataDirectory: string): SharedClock {
  const offsetFile = path.join(dataDirectory, 'clock-offset');

  function getOffset(): number {
    return fs.existsSync(offsetFile) ? Number(fs.readFileSync(offsetFile, 'utf8')) : 0;
  }

  // A rename is atomic, so no process reads a partly written file.
  function setOffset(offsetMs: number): void {
    fs.writeFileSync(`${offsetFile}.tmp`, String(offsetMs));
    fs.renameSync(`${offsetFile}.tmp`, offsetFile);
  }

  return {
    now: () => Date.now() + getOffset(),
    setTimer: systemClock.setTimer,
    getOffset,
    advance: durationMs => setOffset(getOffset() + durationMs),
    resetOffset: () => setOffset(0),
  };
}
