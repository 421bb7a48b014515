import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../../../domain/time';
import type { Mailer } from '../ports/mailer';

// Nodemailer's default timeouts are longer than the callable function's.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;
const TIMEOUT_OPTIONS = ['connectionTimeout', 'greetingTimeout', 'socketTimeout'];

/** `smtpUrl` has the form smtps://user:password@host:465. */
export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const url = new URL(smtpUrl);
  for (const option of TIMEOUT_OPTIONS) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: { name: 'Porchlight', address: fromAddress } });
    },
  };
}
