import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { newPhone, seedHub, type TestHub } from '../support/hub';
import { type Account, startServer } from '../support/server';
import { textingServerForFile } from '../support/use-server';

const { server, gateway } = await textingServerForFile();
let hub: TestHub;
beforeEach(async () => {
  hub = await seedHub(server, { studentCount: 1 });
});

const askForCode = (user: Account, phone: string) => user.post('/me/phone/request-code', { phone });
const phoneOf = async (user: Account) => (await user.ok('GET', '/me')).phone;

async function codeFor(user: Account, phone: string) {
  expect(await askForCode(user, phone)).toMatchObject({ status: 200, bytes: Buffer.from('{}') });
  return gateway.codeSentTo(phone);
}

describe('email', () => {
  test('is added, changed and removed, and survives a change of language', async () => {
    const emailAfter = async (change: object) =>
      (await hub.parent.ok('PATCH', '/me', change)).email;
    expect(await emailAfter({ email: ' one@example.org ' })).toBe('one@example.org');
    expect(await emailAfter({ email: 'two@example.org' })).toBe('two@example.org');
    expect(await emailAfter({ language: 'ta' })).toBe('two@example.org');
    expect(await emailAfter({ email: null })).toBeNull();
  });

  test.each([
    { email: '' },
    { email: 'a@b' },
    { email: 'a\0@example.org' },
    {},
    { phone: '0771234567' },
  ])('%j is refused', async (change) => {
    expect((await hub.parent.patch('/me', change)).status).toBe(400);
  });
});

describe('phone', () => {
  test('moves to a number that is proved, with the children, and the old one stops working', async () => {
    const phone = newPhone();
    const change = { phone, code: await codeFor(hub.parent, phone) };
    expect((await hub.parent.put('/me/phone', change)).body).toMatchObject({
      id: hub.parent.id,
      phone,
    });
    expect((await hub.parent.put('/me/phone', change)).status, 'a retry').toBe(200);

    expect((await server.signIn(phone)).user).toMatchObject({
      id: hub.parent.id,
      roles: ['parent'],
    });
    await expect(server.signIn(hub.parent.phone)).rejects.toMatchObject({ code: 'unknown_phone' });
    const log = await server.ctx.db.selectFrom('auditLog').selectAll().execute();
    expect(log).toContainEqual(
      expect.objectContaining({ action: 'phone_changed', actorId: hub.parent.id }),
    );
    expect(JSON.stringify([log, server.logLines])).not.toContain(phone.slice(3));
  });

  test("a trainer's new number reaches colleagues' devices", async () => {
    const [{ cursor }] = (await hub.coordinator.ok('GET', '/offline')).hubs;
    const phone = newPhone();
    await hub.trainer.ok('PUT', '/me/phone', { phone, code: await codeFor(hub.trainer, phone) });
    const [{ changed }] = (await hub.coordinator.ok('GET', `/offline?cursors=${cursor}`)).hubs;
    expect(changed.staff).toContainEqual(expect.objectContaining({ id: hub.trainer.id, phone }));
  });

  test('wrong codes count down to a lock, and never answer 401', async () => {
    const phone = newPhone();
    const code = await codeFor(hub.parent, phone);
    const wrong = { phone, code: code === '000000' ? '000001' : '000000' };
    for (const attemptsLeft of [4, 3, 2, 1]) {
      const refusal = { status: 400, body: { code: 'wrong_code', attemptsLeft } };
      expect(await hub.parent.put('/me/phone', wrong)).toMatchObject(refusal);
    }
    expect((await hub.parent.put('/me/phone', wrong)).status).toBe(429);
    expect((await hub.parent.put('/me/phone', { phone, code })).status).toBe(429);
    expect(await phoneOf(hub.parent)).toBe(hub.parent.phone);
  });

  test('a number is shown to be taken only once its code is proved', async () => {
    const { phone } = hub.trainer;
    const code = await codeFor(hub.parent, phone);
    const signInCode = await server.codeFor(phone);
    expect((await hub.parent.put('/me/phone', { phone, code: signInCode })).body.code).toBe(
      'wrong_code',
    );
    const asSignIn = await server.anonymous.post('/auth/verify', { phone, code, deviceId: 'a' });
    expect(asSignIn.status).toBe(401);

    for (const attempt of ['first', 'second']) {
      expect((await hub.parent.put('/me/phone', { phone, code })).body.code, attempt).toBe(
        'phone_taken',
      );
    }
    expect(await phoneOf(hub.parent)).toBe(hub.parent.phone);
  });

  test('a gateway that fails is named each time, and a retry need not wait', async () => {
    const phone = newPhone();
    gateway.answerWith('No credit', 402);
    const replies = [await askForCode(hub.parent, phone), await askForCode(hub.parent, phone)];
    gateway.answerWith('');
    expect(replies.map(({ body }) => body.code)).toEqual(['code_not_sent', 'code_not_sent']);
    await hub.parent.ok('PUT', '/me/phone', { phone, code: await codeFor(hub.parent, phone) });
  });

  test('of two accounts that spend one code at once, one gets the number', async () => {
    const phone = newPhone();
    const code = await codeFor(hub.parent, phone);
    const users = [hub.parent, hub.trainer];
    const replies = await Promise.all(users.map((user) => user.put('/me/phone', { phone, code })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('codes are throttled by number and by account', async () => {
    const phone = newPhone();
    await codeFor(hub.trainer, phone);
    expect((await askForCode(hub.coordinator, phone)).body.code).toBe('too_soon');
    for (let sent = 0; sent < 5; sent++) await codeFor(hub.parent, newPhone());
    expect((await askForCode(hub.parent, newPhone())).body.code).toBe('rate_limited');
    await codeFor(hub.trainer, newPhone());
  });

  test("the account's own number, a landline and removal are refused", async () => {
    expect((await askForCode(hub.parent, hub.parent.phone)).body.code).toBe('same_phone');
    expect((await askForCode(hub.parent, '011 234 5678')).status).toBe(400);
    expect((await hub.parent.delete('/me/phone')).body.code).toBe('phone_required');
  });

  test.each([
    [false, { code: 'no_sms' }],
    [true, { demoCode: expect.stringMatching(/^\d{6}$/) }],
  ])('without a gateway, only the demo gives a code (demo: %s)', async (demo, reply) => {
    const silent = await startServer({ demo });
    onTestFinished(() => silent.stop());
    const { parent } = await seedHub(silent);
    expect((await askForCode(parent, newPhone())).body).toMatchObject(reply);
  });
});
