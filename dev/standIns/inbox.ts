import type { Mailer } from '../../functions/src/ports/mailer';
import type { SmsSender } from '../../functions/src/ports/smsSender';
import { fetchOrThrow, postJson } from './http';

export interface InboxMessage {
  id: string;
  channel: 'mail' | 'sms';
  to: string;
  text: string;
  receivedAt: number;
}

export function createInboxMailer(origin: string): Mailer {
  return {
    sendMail: ({ to, subject, text }) =>
      postJson(`${origin}/inbox`, { channel: 'mail', to, text: `${subject}\n\n${text}` }),
  };
}

export function createInboxSmsSender(origin: string): SmsSender {
  return { sendSms: sms => postJson(`${origin}/inbox`, { channel: 'sms', ...sms }) };
}

/** Returns the newest message first. */
export async function fetchInbox(origin: string): Promise<InboxMessage[]> {
  return (await fetchOrThrow(`${origin}/inbox`)).json();
}

export function extractCode({ text }: InboxMessage): string | undefined {
  return /\b\d{6}\b/.exec(text)?.[0];
}

export async function fetchLatestCode(origin: string, recipient: string): Promise<string> {
  const message = (await fetchInbox(origin)).find(({ to }) => to === recipient);
  const code = message && extractCode(message);
  if (!code) {
    throw new Error(`The inbox has no code for recipient "${recipient}"`);
  }
  return code;
}
