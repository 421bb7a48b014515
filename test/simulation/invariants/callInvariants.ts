import { selectLiveCall } from '../../../app/redux/slices/callSlice';
import { isLiveCall } from '../../../domain/documents/call';
import { getCallLocks, getCalls } from '../../../functions/src/calls/callStore';
import type { Simulation } from '../simulation';

/** Every call has passed its deadline, so neither the server nor a device may still hold one. */
export async function checkNobodyIsBusy({ api, members, results, server }: Simulation) {
  const [locks, calls] = await Promise.all([getCallLocks(server).get(), getCalls(server).get()]);
  const liveCalls = calls.docs.map(call => call.data()).filter(isLiveCall);
  const callerIds = api.requests
    .filter(({ name, outcome }) => name === 'startCall' && outcome === 'ok')
    .map(request => request.userId);

  for (const { account, app } of members) {
    const { systemScreen, webRtc } = app.callPorts;
    const resources = {
      hasLock: locks.docs.some(({ id }) => id === account.id),
      hasServerCall: liveCalls.some(call => call.member_ids.includes(account.id)),
      hasDeviceCall: selectLiveCall(app.store.getState()) !== null,
      hasSystemCall: systemScreen.calls.size > 0,
      hasOpenMicrophone: webRtc.openMicrophoneCount > 0,
    };
    const isBusy = Object.values(resources).includes(true);
    if (isBusy || callerIds.includes(account.id) || systemScreen.rungCallIds.length > 0) {
      results.recordCheck('busy', `member ${account.id}`, !isBusy, JSON.stringify(resources));
    }
  }
}
