import { MINUTE_MS } from '../../domain/time';
import type { ServerContext } from '../../functions/src/core/context';
import type { Sweep } from '../../functions/src/core/handler';
import { sweeps } from '../../functions/src/sweeps';
import { registerCleanup } from './runScript';

const DEFAULT_INTERVAL_MINUTES = 60;

/** Sweeps are idempotent, so any schedule other than "every N minutes" runs hourly. */
function getIntervalMs({ schedule }: Sweep): number {
  const minutes = /^every (\d+) minutes$/.exec(schedule)?.[1] ?? DEFAULT_INTERVAL_MINUTES;
  return Number(minutes) * MINUTE_MS;
}

/** The emulator never fires scheduled functions. Runs each sweep now, and then periodically. */
export async function scheduleSweeps(context: ServerContext): Promise<void> {
  for (const [name, sweep] of Object.entries<Sweep>(sweeps)) {
    const runSweep = (): Promise<unknown> =>
      sweep.run(context).catch(error => console.error(`Sweep "${name}" failed`, error));
    await runSweep();
    const interval = setInterval(runSweep, getIntervalMs(sweep));
    registerCleanup(() => clearInterval(interval));
  }
}
