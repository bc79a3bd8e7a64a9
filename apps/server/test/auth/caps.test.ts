import { MAX_CODES_A_DAY } from '@makerspace/domain/auth/limits';
import { MINUTE_MS } from '@makerspace/domain/time';
import { afterAll, expect, test } from 'vitest';

import { startGateway } from '../support/gateway';
import { newPhone, seedHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const gateway = await startGateway();
afterAll(() => gateway.stop());
const server = await serverForFile({
  env: { SMS_URL: gateway.url, SMS_DAILY_CODES: '11' },
  now: '2027-01-06T09:00+05:30',
});
const { parent, students } = await seedHub(server, { studentCount: 13 });
const requestCode = (phone: string) => server.anonymous.post('/auth/request-code', { phone });

test('a known and an unknown number meet the same cap, until midnight in Colombo', async () => {
  server.clock.stop('2027-01-06T23:00+05:30');
  const phones = [parent.phone, newPhone()];
  for (let sent = 0; sent < MAX_CODES_A_DAY; sent++) {
    for (const phone of phones) expect((await requestCode(phone)).status).toBe(204);
    await gateway.codeSentTo(parent.phone);
    server.clock.advance(MINUTE_MS);
  }
  for (const phone of phones) {
    expect(await requestCode(phone)).toMatchObject({
      status: 429,
      body: { code: 'number_capped', retryAfterSeconds: 50 * 60 },
    });
  }
  expect((await parent.get('/me')).status).toBe(200);
  expect((await server.signIn(parent.phone)).id, "by the operator's code").toBe(parent.id);

  server.clock.advance(50 * MINUTE_MS);
  for (const phone of phones) expect((await requestCode(phone)).status).toBe(204);
  await gateway.codeSentTo(parent.phone);
  expect(gateway.texts).toEqual([]);
});

test("the installation's cap counts only texts, and then refuses every number alike", async () => {
  server.clock.stop('2027-01-09T09:00+05:30');
  for (let tried = 0; tried < 12; tried++) expect((await requestCode(newPhone())).status).toBe(204);
  const replies = await Promise.all(students.map((it) => requestCode(it.guardianPhones[0])));
  expect(replies.filter(({ status }) => status !== 204).map(({ body }) => body.code)).toEqual([
    'codes_capped',
    'codes_capped',
  ]);
  expect((await requestCode(newPhone())).body.code).toBe('codes_capped');
  expect((await parent.post('/me/phone/request-code', { phone: newPhone() })).body.code).toBe(
    'codes_capped',
  );
  expect(server.logLines.filter((line) => line.includes('SMS_DAILY_CODES'))).toHaveLength(1);
  expect((await parent.get('/me')).status).toBe(200);
  expect((await server.signIn(parent.phone)).id, "by the operator's code").toBe(parent.id);
  await expect.poll(() => gateway.texts, { timeout: 10_000 }).toHaveLength(11);
});
