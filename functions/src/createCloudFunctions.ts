import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import type { Message } from '../../domain/documents/message';
import { handleApiRequest } from './api/handleApiRequest';
import { handleMessageCreated } from './conversations/handleMessageCreated';
import type { Stored } from './core/collections';
import type { ServerContext } from './core/context';
import type { ServerPorts } from './ports';
import { handleDeviceWritten } from './push/handleDeviceWritten';
import { sweeps } from './sweeps';

const SWEEP_TIMEOUT_S = 540;

export interface CloudFunctions {
  api: ReturnType<typeof onCall>;
  onMessageCreated: ReturnType<typeof onDocumentCreated>;
  onDeviceWritten: ReturnType<typeof onDocumentWritten>;
  scheduled: Record<string, ScheduleFunction>;
}

const MESSAGE_PATH = 'conversations/{conversationId}/messages/{messageId}';
const DEVICE_PATH = 'devices/{deviceId}';

/** `createPorts` runs at the first invocation, because secrets are unavailable during deployment. */
export function createCloudFunctions(createPorts: () => ServerPorts): CloudFunctions {
  const app = initializeApp();
  let context: ServerContext | undefined;

  function getContext(): ServerContext {
    context ??= { ...createPorts(), db: getFirestore(app), auth: getAuth(app) };
    return context;
  }

  return {
    api: onCall(request => handleApiRequest(getContext(), request)),

    onMessageCreated: onDocumentCreated({ document: MESSAGE_PATH, retry: true }, async event => {
      if (event.data) {
        await handleMessageCreated(
          getContext(),
          event.data.id,
          event.data.data() as Stored<Message>,
        );
      }
    }),

    onDeviceWritten: onDocumentWritten({ document: DEVICE_PATH, retry: true }, async event => {
      if (event.data) {
        await handleDeviceWritten(getContext(), event.data.after.id);
      }
    }),

    scheduled: Object.fromEntries(
      Object.entries(sweeps).map(([name, { schedule, run }]) => [
        name,
        onSchedule({ schedule, timeZone: 'UTC', timeoutSeconds: SWEEP_TIMEOUT_S }, async () => {
          await run(getContext());
        }),
      ]),
    ),
  };
}
