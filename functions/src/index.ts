import { defineSecret, defineString } from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/options';
import { systemClock } from '../../domain/time';
import { createCoturnIceProvider } from './calls/createCoturnIceProvider';
import { createCloudFunctions } from './createCloudFunctions';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { FEEDS } from './news/publishers';
import { createServerProviders, PROVIDER_SECRET_NAMES } from './providers';

const hashSecret = defineSecret('HASH_SECRET');
const smtpUrl = defineSecret('SMTP_URL');
const turnSecret = defineSecret('TURN_SECRET');
const mailFromAddress = defineString('MAIL_FROM_ADDRESS');
const turnUrls = defineString('TURN_URLS', {
  description: 'Comma-separated turn: and turns: URLs of your coturn server',
});

setGlobalOptions({
  secrets: [hashSecret, smtpUrl, turnSecret, ...PROVIDER_SECRET_NAMES],
  memory: '512MiB',
});

export const { api, onMessageCreated, onDeviceWritten, scheduled } = createCloudFunctions(() => ({
  ...createServerProviders(),
  clock: systemClock,
  hashSecret: hashSecret.value(),
  mailer: createSmtpMailer(smtpUrl.value(), mailFromAddress.value()),
  iceProvider: createCoturnIceProvider(turnUrls.value().split(/\s*,\s*/), turnSecret.value()),
  feeds: FEEDS,
  fetchFeed: fetch,
}));
