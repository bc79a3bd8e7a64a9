import { expect, onTestFinished } from 'vitest';

import { PUBLIC_URL } from '../certificates/support';
import { createPhone } from '../device/phone';
import { addProject, answerConsent } from '../projects/support';
import { seedHub } from '../support/hub';
import { startServer } from '../support/server';

/** A hub on a server of its own, which can be backed up. */
export async function openHub({ studentCount = 3 } = {}) {
  const server = await startServer({ env: { PUBLIC_URL }, onDisk: true });
  onTestFinished(() => server.stop());
  server.clock.stop('2027-01-06T04:00:00Z');
  const world = await seedHub(server, { studentCount });
  const guardianOf = (student) => server.signIn(student.guardianPhones[0]);

  return {
    ...world,
    server,
    guardianOf,
    async phoneOf(account: { phone: string }, platform = 'web') {
      const phone = await createPhone(server, { platform });
      await phone.signIn(account);
      return phone;
    },
    async publish(student) {
      await answerConsent(await guardianOf(student), student, true);
      return addProject({ trainer: world.trainer, student });
    },
    isServed: async ({ publicSlug }) => (await fetch(`${server.url}/p/${publicSlug}`)).ok,
    async verify({ verifyCode }) {
      const headers = { accept: 'application/json' };
      const reply = await fetch(`${server.url}/verify/${verifyCode}`, { headers });
      return reply.ok ? (await reply.json()).status : reply.status;
    },
    history: async (session = world.session) =>
      (await world.coordinator.ok('GET', `/sessions/${session.id}/attendance/history`)).items,
    notices: async (reader = world.coordinator) =>
      (await reader.ok('GET', '/notifications')).items.filter(({ kind }) => kind === 'restore'),
  };
}

/** One after another. */
export async function sync(...phones) {
  for (const { app } of phones) {
    await app.sync.check();
    expect(app.sync.store.getState().error).toBeNull();
  }
}

export const textOn = (phone) => [...phone.disk.records].join();
