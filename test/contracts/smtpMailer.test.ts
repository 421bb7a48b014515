import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../../dev/addresses';
import { LOCALES } from '../../domain/catalog';
import { buildSignInMail } from '../../functions/src/accounts/signInMail';
import { createSmtpMailer } from '../../functions/src/mail/createSmtpMailer';

const USERNAME = 'mailer@porchlight.example';
const PASSWORD = 'p@ss:w/rd#1%';
const FROM_ADDRESS = 'codes@porchlight.example';
const REFUSED_ADDRESS = 'unknown@example.com';
const MAIL = buildSignInMail('member@example.com', '012345', 'en');

let smtpServer: SMTPServer;
let port: number;
let deliveries: { recipients: string[]; mail: ParsedMail }[];

function createMailer(password = PASSWORD) {
  const credentials = [USERNAME, password].map(encodeURIComponent).join(':');
  return createSmtpMailer(`smtp://${credentials}@${HOST}:${port}`, FROM_ADDRESS);
}

function closeSmtpServer() {
  return new Promise<void>(resolve => smtpServer.close(() => resolve()));
}

beforeEach(async () => {
  deliveries = [];
  smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, callback) {
      const isValid = username === USERNAME && password === PASSWORD;
      callback(isValid ? null : new Error('Invalid credentials'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      callback(address === REFUSED_ADDRESS ? new Error('Unknown recipient') : null);
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({ recipients, mail: await simpleParser(stream) });
      callback();
    },
  });
  const socketServer = smtpServer.listen(0, HOST);
  await once(socketServer, 'listening');
  ({ port } = socketServer.address() as AddressInfo);
});

afterEach(closeSmtpServer);

test('sends from the configured address to the one recipient', async () => {
  await createMailer().sendMail(MAIL);

  expect(deliveries.map(({ recipients }) => recipients)).toEqual([[MAIL.to]]);
  expect(deliveries[0].mail.from?.value).toEqual([{ name: 'Porchlight', address: FROM_ADDRESS }]);
});

test.each(LOCALES)('the sign-in mail in locale %s arrives unchanged', async locale => {
  const mail = buildSignInMail(MAIL.to, '012345', locale);

  await createMailer().sendMail(mail);

  expect(deliveries[0].mail.subject).toBe(mail.subject);
  expect(deliveries[0].mail.text?.trimEnd()).toBe(mail.text);
});

test('rejects if the server refuses the credentials', async () => {
  await expect(createMailer('incorrect').sendMail(MAIL)).rejects.toMatchObject({ code: 'EAUTH' });
});

test('rejects if the server refuses the recipient', async () => {
  await expect(createMailer().sendMail({ ...MAIL, to: REFUSED_ADDRESS })).rejects.toMatchObject({
    code: 'EENVELOPE',
  });
});

test('rejects if the server is not listening', async () => {
  await closeSmtpServer();

  await expect(createMailer().sendMail(MAIL)).rejects.toMatchObject({ code: 'ESOCKET' });
});
