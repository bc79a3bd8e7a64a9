import { MINUTE_MS } from '@makerspace/domain/time';
import { beforeEach, expect, test } from 'vitest';

import { VERIFY_WORDS } from '../../src/features/certificates/page/words';
import { MAX_WRONG_TRIES, purgeSpentProofs } from '../../src/features/certificates/proofs';
import { seedHub, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { issuedCertificate, PUBLIC_URL, visitPage } from './support';

const server = await serverForFile({ env: { PUBLIC_URL } });
server.clock.stop('2027-03-01T05:00:00Z');
let world: TestHub;
let certificate;
beforeEach(async () => {
  world = await seedHub(server, { studentCount: 1 });
  certificate = await issuedCertificate(server, world);
});

const ask = () => world.parent.ok('POST', `/certificates/${certificate.id}/proof`);
const enter = async (proof, { verifyUrl } = certificate, more = {}) =>
  (await visitPage(server, verifyUrl, {}, { proof, ...more })).html;
const confirms = async (...entry) =>
  (await enter(...entry)).includes(VERIFY_WORDS.en.holderConfirmed);
const wrong = (code: string) => code.replace(/^./, (digit) => String((Number(digit) + 1) % 10));

test('a code confirms its own certificate for 15 minutes, and tells nothing of the guardian', async () => {
  const { code, secondsLeft } = await ask();
  expect([code.length, secondsLeft]).toEqual([8, 900]);
  const html = await enter(`Code: ${code.slice(0, 4)} ${code.slice(4)}`);
  expect(html).toContain(VERIFY_WORDS.en.holderConfirmed);
  for (const secret of [world.parent.id, world.student.guardianPhones[0].slice(-7)])
    expect(html).not.toContain(secret);
  expect(await confirms(code, await issuedCertificate(server, world))).toBe(false);
  const stored = await server.ctx.db.selectFrom('holderProofs').selectAll().execute();
  expect(JSON.stringify([stored, server.logLines])).not.toContain(code);

  server.clock.advance(15 * MINUTE_MS - 1);
  expect(await ask()).toMatchObject({ code, secondsLeft: 1 });
  expect(await confirms(code)).toBe(true);
  server.clock.advance(1);
  expect(await enter(code)).toContain(VERIFY_WORDS.en.holderRefused);
  expect(await confirms(code, certificate, { switch: '', confirmed: '' })).toBe(false);
  await purgeSpentProofs(server.ctx);
  expect(await server.ctx.db.selectFrom('holderProofs').selectAll().execute()).toEqual([]);
});

test('the tenth wrong try ends a code, and the guardian then gets another', async () => {
  const { code } = await ask();
  await Promise.all(Array.from({ length: MAX_WRONG_TRIES - 1 }, () => enter(wrong(code))));
  expect(await enter('1234')).toContain(VERIFY_WORDS.en.holderMalformed);
  await enter(wrong(code), certificate, { switch: '' });
  expect([await confirms(code), await confirms(code)]).toEqual([true, true]);

  await enter(wrong(code));
  expect(await confirms(code)).toBe(false);
  expect(await confirms((await ask()).code)).toBe(true);
});

test('a wrong code gets the same answer whether or not a guardian has asked for one', async () => {
  const before = await enter('00000000');
  await ask();
  expect(await enter('00000000')).toBe(before);
});

test('a code ends when its guardian is unlinked', async () => {
  const { code } = await ask();
  await world.coordinator.ok(
    'DELETE',
    `/students/${world.student.id}/guardians/${world.parent.id}`,
  );
  expect(await confirms(code)).toBe(false);
});

test('a revoked certificate has no holder to confirm', async () => {
  const { code } = await ask();
  await world.coordinator.ok('POST', `/certificates/${certificate.id}/revoke`, { reason: 'Lost' });
  expect(await confirms(code)).toBe(false);
  await expect(ask()).rejects.toThrow('certificate_not_valid');
});
