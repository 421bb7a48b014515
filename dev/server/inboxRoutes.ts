import { randomUUID } from 'node:crypto';
import { json, Router } from 'express';
import { z } from 'zod';
import type { InboxMessage } from '../standIns/inbox';

const MAX_MESSAGE_COUNT = 200;

const messageSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('mail'), to: z.string(), text: z.string() }),
  z.object({ channel: z.literal('sms'), to: z.e164(), text: z.string() }),
]);

export function createInboxRoutes(): Router {
  let messages: InboxMessage[] = [];
  return Router()
    .get('/inbox', (_request, response) => response.json(messages))
    .post('/inbox', json(), (request, response) => {
      const { data } = messageSchema.safeParse(request.body);
      if (!data) {
        return response.sendStatus(400);
      }
      const message = { ...data, id: randomUUID(), receivedAt: Date.now() };
      messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
      return response.sendStatus(204);
    });
}
