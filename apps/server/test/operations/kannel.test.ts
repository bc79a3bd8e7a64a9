import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { expect, onTestFinished, test, vi } from 'vitest';

import { CODE_MESSAGES } from '../../src/features/auth/sms';
import { seedHub } from '../support/hub';
import { freePort, runCommand } from '../support/process';
import { startServer } from '../support/server';

/** Where `.ci/unpack-kannel` put Kannel. */
const { KANNEL_DIR } = process.env;

const smsUrl = (port: number) =>
  `http://127.0.0.1:${port}/cgi-bin/sendsms?username=hub&password=secret&from=Makerspace&coding=2&charset=UTF-8&to={to}&text={text}`;

const connectWhenUp = (port: number) =>
  vi.waitFor(async () => {
    const socket = connect(port, '127.0.0.1').on('error', () => {});
    await once(socket, 'connect');
    return socket;
  }, 30_000);

/** Kannel with its fake SMS centre, on loopback. Returns the messages that reach that centre. */
async function startKannel(folder: string, sendPort: number) {
  const [admin, box, centre] = [await freePort(), await freePort(), await freePort()];
  const config = join(folder, 'kannel.conf');
  const groups = [
    `core\nadmin-port = ${admin}\nadmin-interface = 127.0.0.1\nadmin-password = secret\nsmsbox-port = ${box}\nsmsbox-interface = 127.0.0.1`,
    `smsc\nsmsc = fake\nport = ${centre}\nour-host = 127.0.0.1\nconnect-allow-ip = 127.0.0.1`,
    `smsbox\nbearerbox-host = 127.0.0.1\nsendsms-port = ${sendPort}\nsendsms-interface = 127.0.0.1`,
    // One part only, so a message that needed two would arrive cut short.
    'sendsms-user\nusername = hub\npassword = secret\nmax-messages = 1',
  ];
  writeFileSync(config, groups.map((group) => `group = ${group}\n`).join('\n'));
  const run = (program: string) => {
    const child = spawn(join(KANNEL_DIR, 'usr/sbin', program), [config], { stdio: 'ignore' });
    onTestFinished(() => void child.kill('SIGKILL'));
  };

  run('bearerbox');
  const messages: { to: string; text: string }[] = [];
  const lines = createInterface(await connectWhenUp(centre)).on('error', () => {});
  lines.on('line', (line) => {
    const [, to, , encoded] = line.split(' ');
    const bytes = Buffer.from(unescape(encoded.replaceAll('+', ' ')), 'latin1');
    messages.push({ to, text: new TextDecoder('utf-16be').decode(bytes) });
  });
  (await connectWhenUp(box)).destroy();
  run('smsbox');
  (await connectWhenUp(sendPort)).destroy();
  return messages;
}

async function start() {
  const port = await freePort();
  const server = await startServer({ env: { SMS_URL: smsUrl(port) } });
  onTestFinished(() => server.stop());
  return { port, server, world: await seedHub(server) };
}

test.runIf(KANNEL_DIR)('Sinhala and Tamil codes arrive whole through Kannel', async () => {
  const { port, server, world } = await start();
  const messages = await startKannel(server.settings.DATA_DIR, port);
  for (const [language, { phone }] of [
    ['si', world.parent],
    ['ta', world.trainer],
  ] as const) {
    await server.anonymous.ok('POST', '/auth/request-code', { phone, language });
    const { text } = await vi.waitUntil(() => messages.find(({ to }) => to === phone), 30_000);
    const [code] = /\d{6}/.exec(text);
    expect(text).toBe(CODE_MESSAGES[language](code));
    await server.anonymous.ok('POST', '/auth/verify', { phone, code, deviceId: 'a phone' });
  }
  expect((await runCommand(server.settings, 'sms-test', world.parent.phone)).status).toBe(0);
});

test('when the gateway is down, the operator can tell and the caller cannot', async () => {
  const { server, world } = await start();
  const { phone } = world.parent;
  expect((await server.anonymous.post('/auth/request-code', { phone })).status).toBe(204);
  const line = await vi.waitUntil(
    () => server.logLines.find((it) => it.includes('SMS gateway')),
    10_000,
  );
  expect(JSON.parse(line)).toMatchObject({
    level: 50,
    err: { stack: expect.stringContaining('ECONNREFUSED') },
  });
  expect(line).not.toMatch(new RegExp(`secret|${phone.slice(3)}`));

  const { status, stderr } = await runCommand(server.settings, 'sms-test', phone);
  expect([status, stderr]).toEqual([
    1,
    'makerspace: The SMS gateway could not be reached (ECONNREFUSED)\n',
  ]);
});
