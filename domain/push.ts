import { z } from 'zod';

const commonFields = {
  recipient_id: z.string(),
  conversation_id: z.string(),
  display_name: z.string(),
};

export const notificationPushSchema = z.object({
  ...commonFields,
  type: z.enum(['message', 'match', 'friend_request', 'friend_accepted']),
});

export const callPushSchema = z.object({
  ...commonFields,
  type: z.enum(['call_started', 'call_stopped']),
  call_id: z.string(),
});

export type NotificationPush = z.output<typeof notificationPushSchema>;
export type CallPush = z.output<typeof callPushSchema>;

/** Pushes are data-only string maps. They never carry message text. */
export type PushPayload = NotificationPush | CallPush;
