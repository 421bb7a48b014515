import { getOrigin } from '../../../dev/addresses';
import { createDevContext } from '../../../dev/functions/createDevContext';
import { fetchInbox, fetchLatestCode } from '../../../dev/standIns/inbox';
import { createServerActions } from '../../support/serverActions';

/** State that is not scoped to a member, and so would leak from one test into the next. */
const GLOBAL_COLLECTIONS = ['match_requests', 'match_leases', 'rate_limits'];

/** Returns a ServerContext on the same database, stand-ins and clock as the emulated functions. */
export function connectToBackend() {
  const context = createDevContext();
  const origin = getOrigin('standIns');
  return {
    ...context,
    ...createServerActions(context),

    /** Returns the mail and SMS sent to `recipient`, newest first. */
    readInbox: async (recipient: string) =>
      (await fetchInbox(origin)).filter(({ to }) => to === recipient),

    /** Returns the newest code sent to `recipient`. Call it once the screen asks for the code. */
    readCode: (recipient: string) => fetchLatestCode(origin, recipient),

    advanceClock: context.clock.advance,

    async resetGlobalState() {
      context.clock.resetOffset();
      for (const path of GLOBAL_COLLECTIONS) {
        await context.db.recursiveDelete(context.db.collection(path));
      }
    },
  };
}

export type Backend = ReturnType<typeof connectToBackend>;
