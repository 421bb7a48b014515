import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { HOST } from '../../dev/addresses';
import { findExecutable, SetupError } from '../../dev/launcher/prerequisites';

/** Not coturn's default port, which Debian's package may already be serving. */
export const TURN_PORT = 13478;
export const TURN_URL = `turn:${HOST}:${TURN_PORT}`;
export const TURN_SECRET = 'relay-test-secret';

const POLL_INTERVAL_MS = 50;

export function findTurnServer() {
  const executable = findExecutable('turnserver');
  if (!executable) {
    throw new SetupError('coturn was not found. Install it, so that "turnserver" is on PATH.');
  }
  return executable;
}

async function isListening() {
  const socket = connect(TURN_PORT, HOST);
  const [connection] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return connection.status === 'fulfilled';
}

/** Starts coturn, confined to loopback. Returns a function that kills it. */
export async function startTurnServer(outputDirectory: string, secret = TURN_SECRET) {
  fs.mkdirSync(outputDirectory, { recursive: true });
  const child = spawn(
    findTurnServer(),
    [
      '-n',
      `--listening-ip=${HOST}`,
      `--listening-port=${TURN_PORT}`,
      `--relay-ip=${HOST}`,
      '--relay-threads=1',
      '--allow-loopback-peers',
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      `--allowed-peer-ip=${HOST}`,
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=porchlight.test',
      '--fingerprint',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--no-tcp-relay',
      '--no-rfc5780',
      '--simple-log',
      `--log-file=${path.join(outputDirectory, 'turnserver.log')}`,
      `--pidfile=${path.join(outputDirectory, 'turnserver.pid')}`,
      `--userdb=${path.join(outputDirectory, 'turnserver.sqlite')}`,
    ],
    { stdio: 'ignore' },
  );
  const exit = once(child, 'exit');
  while (!(await isListening())) {
    if (child.exitCode !== null) {
      throw new Error(`turnserver exited with code ${child.exitCode}. See ${outputDirectory}.`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return async () => {
    child.kill('SIGKILL');
    await exit;
  };
}
