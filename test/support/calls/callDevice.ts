import { setTimeout } from 'node:timers/promises';
import { createI18n } from '../../../app/i18n/config';
import type { LocalNotification } from '../../../app/ports/notifications';
import type { CallPhase } from '../../../app/redux/slices/callSlice';
import { updateDevice } from '../../../app/redux/slices/deviceSlice';
import { createAppStore } from '../../../app/redux/store';
import { startCallController } from '../../../app/services/calls/callController';
import type { MemberSession } from '../../../app/services/session/memberSession';
import type { SessionManager } from '../../../app/services/session/sessionManager';
import { OperationError } from '../../../domain/errors';
import type { OperationName } from '../../../domain/operations';
import { createDevice, type TestMember } from '../factories';
import { ManualClock } from '../manualClock';
import type { TestServer } from '../testServer';
import { createCallPair, type CallPair } from './callFixtures';
import { createFakeCallPorts } from './createFakeCallPorts';

const POLL_INTERVAL_MS = 10;
const POLL_TIMEOUT_MS = 30_000;

const apiMocks: jest.Mock[] = [];

/** Cuts every device off from the server, so that no request outlives its test. */
export async function stopCallDevices() {
  const stoppedMocks = apiMocks.splice(0);
  const requests = stoppedMocks.flatMap(({ mock }) => mock.results.map(({ value }) => value));
  stoppedMocks.forEach(apiMock => apiMock.mockRejectedValue(new OperationError('offline')));
  await Promise.allSettled(requests);
}

export async function waitUntil(isSatisfied: () => unknown) {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`waitUntil timed out on ${isSatisfied}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/**
 * Runs the real call controller against the real server and rules. The device has its own clock,
 * and only the ports that calls use.
 */
export async function createCallDevice(
  server: TestServer,
  member: TestMember,
  callPorts = createFakeCallPorts(),
) {
  const { push_token } = await createDevice(server, member.id);
  const pushGateway = server.pushSender.createGateway(push_token);
  await pushGateway.register(push_token);
  const store = createAppStore();
  store.dispatch(updateDevice({ lastUserId: member.id }));

  const clock = new ManualClock();
  const notifications = new Map<string, LocalNotification>();
  const requestPermission = jest.fn(async () => 'granted');
  const callOperation = jest.fn((name: OperationName, input: unknown): Promise<unknown> =>
    server.call(member.id, name, input),
  );
  apiMocks.push(callOperation);
  const session = {
    userId: member.id,
    firestore: server.connectClient(member.id),
    store,
    i18n: createI18n(),
    callOperation,
    stopAudio: async () => {},
    ports: {
      clock,
      pushGateway,
      calls: callPorts,
      permissions: { requestPermission },
      notifications: {
        displayNotification: async (shown: LocalNotification) => notifications.set(shown.id, shown),
        cancelNotification: async (id: string) => notifications.delete(id),
      },
    },
  } as unknown as MemberSession;
  const sessions = {
    getState: () => ({ status: 'signed_in', session }),
    waitForSession: async () => session,
  } as SessionManager;

  const getCall = () => store.getState().call.current;
  const controller = startCallController(session, sessions);
  return {
    ...callPorts,
    session,
    controller,
    clock,
    notifications,
    requestPermission,
    callOperation,
    getCall,
    getCallId: () => getCall()!.callId!,
    waitForPhase: (phase: CallPhase) => waitUntil(() => getCall()?.phase === phase),
    startCall: ({ conversation }: CallPair) =>
      controller.startCall({ conversationId: conversation.id, partnerId: null, partnerName: '' }),
  };
}

export async function createDevicePair(server: TestServer) {
  const pair = await createCallPair(server);
  const [caller, callee] = await Promise.all([
    createCallDevice(server, pair.caller),
    createCallDevice(server, pair.callee),
  ]);
  return { pair, caller, callee };
}

export async function createRingingDevices(server: TestServer) {
  const devices = await createDevicePair(server);
  await devices.caller.startCall(devices.pair);
  await devices.callee.waitForPhase('incoming');
  return { ...devices, callId: devices.caller.getCallId() };
}

export async function createConnectedDevices(server: TestServer) {
  const devices = await createRingingDevices(server);
  devices.callee.systemScreen.emitEvent({ type: 'answered', callId: devices.callId });
  await devices.caller.waitForPhase('connected');
  await devices.callee.waitForPhase('connected');
  return devices;
}
