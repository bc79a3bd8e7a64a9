import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { formatDay } from '@makerspace/domain/format-date';
import { dayOf } from '@makerspace/domain/time';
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
async function startKannel(folder: string, sendPort: number, parts = 1) {
  const [admin, box, centre] = [await freePort(), await freePort(), await freePort()];
  const config = join(folder, 'kannel.conf');
  const groups = [
    `core\nadmin-port = ${admin}\nadmin-interface = 127.0.0.1\nadmin-password = secret\nsmsbox-port = ${box}\nsmsbox-interface = 127.0.0.1`,
    `smsc\nsmsc = fake\nport = ${centre}\nour-host = 127.0.0.1\nconnect-allow-ip = 127.0.0.1`,
    `smsbox\nbearerbox-host = 127.0.0.1\nsendsms-port = ${sendPort}\nsendsms-interface = 127.0.0.1`,
    // A message that needed more parts would arrive cut short.
    `sendsms-user\nusername = hub\npassword = secret\nmax-messages = ${parts}\nconcatenation = true`,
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
    const [, to, ...rest] = line.split(' ');
    const encoded = rest.at(-1);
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
  const server = await startServer({ env: { SMS_URL: smsUrl(port), SMS_OK: '^[03]:' } });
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
  expect(await runCommand(server.settings, 'sms-test', world.parent.phone)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('ta: the gateway replied "0: Accepted for delivery"'),
  });
});

test.runIf(KANNEL_DIR)('a Tamil closure arrives whole through Kannel, in its parts', async () => {
  const { port, server, world } = await start();
  const { coordinator, parent, hub, student } = world;
  const messages = await startKannel(server.settings.DATA_DIR, port, 4);
  await parent.ok('PATCH', '/me', { language: 'ta' });
  const day = dayOf(world.session.startsAt);
  const closure = { from: day, to: day, reason: 'வெள்ளம் காரணமாக' };
  const { bulletinId } = await coordinator.ok('POST', `/hubs/${hub.id}/closures`, closure);
  await coordinator.ok('POST', `/bulletins/${bulletinId}/texts`);

  const received = () =>
    messages
      .flatMap(({ to, text }) => (to === parent.phone ? text : []))
      .join('')
      .split('\n');
  await expect
    .poll(received, { timeout: 30_000 })
    .toEqual([
      hub.name,
      'நிலையம் மூடப்படும்: அமர்வுகள் இரத்து',
      formatDay(day, 'ta'),
      closure.reason,
      student.publicCode,
    ]);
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
