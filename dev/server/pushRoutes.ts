import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { json, Router } from 'express';
import { SECOND_MS } from '../../domain/time';
import type { QueuedPush } from '../standIns/relayPush';

const LONG_POLL_TIMEOUT_MS = 25 * SECOND_MS;

/** One queue for each token. A push stays queued until the device acknowledges it. */
export function createPushRoutes(): Router {
  const queuesByToken = new Map<string, QueuedPush[]>();
  const pushEvents = new EventEmitter();

  function getQueue(token: string): QueuedPush[] {
    const queue = queuesByToken.get(token) ?? [];
    queuesByToken.set(token, queue);
    return queue;
  }

  return Router()
    .post('/push/:token', json(), ({ params: { token }, body }, response) => {
      getQueue(token).push({ id: randomUUID(), payload: body });
      pushEvents.emit(token);
      response.sendStatus(204);
    })
    .get('/push/:token', ({ params: { token }, query }, response) => {
      const queue = getQueue(token);
      if (queue[0]?.id === query.acknowledged) {
        queue.shift();
      }
      if (queue.length > 0) {
        response.json(queue[0]);
        return;
      }

      const timeout = setTimeout(sendQueueHead, LONG_POLL_TIMEOUT_MS);
      function stopWaiting(): void {
        clearTimeout(timeout);
        pushEvents.off(token, sendQueueHead);
      }
      function sendQueueHead(): void {
        stopWaiting();
        response.json(queue[0] ?? null);
      }
      pushEvents.on(token, sendQueueHead);
      response.on('close', stopWaiting);
    });
}
