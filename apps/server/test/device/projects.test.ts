import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@makerspace/domain/time';
import { ApiError } from '@makerspace/sync/api-error';
import { sendEverything } from '@makerspace/sync/background';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { draftFrom, hasLostPdf, newDraft, withoutFile } from '@/lib/project-draft';

import { CANARY, fixture, makePdf, makePhoto } from '../projects/files';
import { addProject, answerConsent } from '../projects/support';
import { seedHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { createPhone, offline, online } from './phone';
import { queueSave } from './project-saves';

const server = await serverForFile();
let world, phone, ids;
beforeEach(async () => {
  world = await seedHub(server, { studentCount: 3 });
  ids = world.students.map(({ id }) => id);
  phone = await createPhone(server);
  await phone.signIn(world.trainer);
});

const kite = (studentIds = ids, sessionId = null) => ({
  ...newDraft(randomUUID(), studentIds, sessionId),
  title: 'Kite',
});
const stored = async ({ projectId }) =>
  (await world.coordinator.get(`/projects/${projectId}`)).body;
const send = () => phone.app.transfers.run();

function startClass({ app }) {
  const startsAt = server.clock.now() - 30 * HOUR_MS;
  return app.turnUps.startClass({
    courseId: world.course.id,
    startsAt,
    endsAt: startsAt + HOUR_MS,
  });
}

const losingFinalReply = async (request, deliver) => {
  const reply = await deliver(request);
  return request.path.startsWith('/projects') && reply.status < 300 ? offline() : reply;
};

test('whichever requests and replies are lost, across restarts, one whole project arrives', async () => {
  const photo = fixture('panorama.jpg');
  const fate = fc.constantFrom('arrives', 'arrives', 'arrives', 'lost', 'reply lost');
  const converges = fc.asyncProperty(
    fc.array(fate, { minLength: 15, maxLength: 40 }),
    async (given) => {
      const fates = [...given];
      phone.network = async (request, deliver) => {
        const next = fates.shift() ?? 'arrives';
        const reply = next !== 'lost' && (await deliver(request));
        if (next !== 'arrives') throw new ApiError('offline');
        return reply;
      };
      const item = await queueSave(phone, kite(), [
        ['image', photo],
        ['image', await makePhoto()],
      ]);
      while (phone.queue().items.length > 0) {
        expect((await stored(item)).images?.length ?? 2).toBe(2);
        expect(phone.queue().failures).toEqual({});
        await send();
        await phone.restart();
      }
      expect((await stored(item)).images.map(({ id }) => id)).toEqual(item.files);
      expect(phone.files.blobs.size).toBe(0);
    },
  );
  await fc.assert(converges, { seed: 2, numRuns: 6 });
  expect(JSON.stringify(phone.requests)).not.toContain(CANARY);
});

test("a newcomer's project in an extra class follows both, after a sign-out", async () => {
  const { turnUps, queue } = phone.app;
  phone.network = offline;
  const sessionId = await startClass(phone);
  const newcomer = await turnUps.addNewcomer(sessionId, 'present');
  await queue.save();
  const item = await queueSave(phone, kite([newcomer.id], sessionId), [
    ['image', await makePhoto()],
  ]);
  await phone.app.signOut();

  phone.network = online;
  await phone.signIn(world.trainer);
  await sendEverything(phone.app);
  expect(await stored(item)).toMatchObject({ sessionId, studentId: newcomer.id, images: [{}] });
});

test.each(['before', 'during'])(
  'a child and a class that are merged %s the upload are followed to their new ids',
  async (when) => {
    const colleague = await createPhone(server);
    await colleague.signIn(await world.addStaff());
    const sessionId = await startClass(colleague);
    await colleague.app.sync.send();
    const ownClass = await startClass(phone);
    const newcomer = await phone.app.turnUps.addNewcomer(ownClass, 'present');
    await phone.app.queue.save();
    await phone.app.sync.send();

    let merging;
    const merge = () =>
      (merging ??= world.coordinator.ok('POST', `/students/${newcomer.id}/merge`, {
        intoId: ids[0],
      }));
    if (when === 'before') await merge();
    phone.network = async (request, deliver) => {
      const reply = await deliver(request);
      if (request.method === 'PUT') await merge();
      return reply;
    };
    const item = await queueSave(phone, kite([newcomer.id, ids[1], ids[0]], ownClass), [
      ['image', await makePhoto()],
    ]);
    await send();
    expect(await stored(item)).toMatchObject({
      sessionId,
      students: [{ id: ids[0] }, { id: ids[1] }],
      images: [{}],
    });
  },
);

test('discarding an extra class and its newcomer leaves the project to the others', async () => {
  const sessionId = await startClass(phone);
  const [extraClass] = phone.queue().items;
  const newcomer = await phone.app.turnUps.addNewcomer(sessionId, 'present');
  const item = await queueSave(phone, kite([newcomer.id, ids[0]], sessionId), [
    ['image', await makePhoto()],
  ]);
  await phone.app.queue.discard([extraClass.id]);
  expect(phone.queue()).toMatchObject({ items: [item], unsaved: [] });
  await send();
  expect(await stored(item)).toMatchObject({
    sessionId: null,
    students: [{ id: ids[0] }],
    images: [{}],
  });
});

test.each([
  { status: 200, body: { signedIn: false } },
  { status: 204, body: '' },
])("a Wi-Fi portal's $status is not taken for the project's arrival", async (reply) => {
  const item = await queueSave(phone, kite(), [['image', await makePhoto()]]);
  phone.network = async () => reply;
  await send();
  phone.network = online;
  await send();
  expect(await stored(item)).toMatchObject({ title: 'Kite', images: [{}] });
});

test('a child who is erased before or during the upload leaves the project to the others', async () => {
  const erase = (id) => world.coordinator.delete(`/students/${id}`);
  const item = await queueSave(phone, kite(ids, randomUUID()), [['image', await makePhoto()]]);
  await erase(ids[0]);
  phone.network = async (request, deliver) => {
    if (request.method === 'PUT') await erase(ids[1]);
    return deliver(request);
  };
  await send();
  expect(await stored(item)).toMatchObject({
    students: [{ id: ids[2] }],
    sessionId: null,
    images: [{}],
  });

  const alone = await queueSave(phone, kite([ids[0]]));
  await send();
  expect(phone.queue().failures[alone.id]).toMatchObject({
    rejected: true,
    lastError: 'not_found',
  });
});

test('a refused file is named and changes nothing, except that a page asked down goes down', async () => {
  await answerConsent(world.parent, world.student, true);
  const project = await addProject(world);
  const item = await queueSave(phone, { ...draftFrom(project), title: 'New' }, [
    ['pdf', fixture('needs-password.pdf')],
  ]);
  await send();
  expect(phone.queue().failures[item.id].problem).toMatchObject({
    code: 'pdf_password',
    fileId: item.files[0],
  });
  expect(await (await fetch(project.publicUrl)).text()).toContain('Line follower');

  await queueSave(phone, { ...item, isPublic: false });
  await send();
  expect((await fetch(project.publicUrl)).status).toBe(404);
});

test("an edit undoes nothing of a colleague's", async () => {
  const project = await addProject(world, { isPublic: false });
  const item = await queueSave(phone, { ...draftFrom(project), description: 'Mine' });
  await world.coordinator.ok('PATCH', `/projects/${project.id}`, {
    title: 'Theirs',
    studentIds: ids,
  });
  await send();
  expect(await stored(item)).toMatchObject({
    title: 'Theirs',
    description: 'Mine',
    students: [{}, {}, {}],
  });
});

test('a new project that is changed after its reply was lost ends as it was last saved', async () => {
  phone.network = losingFinalReply;
  const item = await queueSave(phone, kite(), [['image', await makePhoto()]]);
  await send();
  phone.network = online;
  await queueSave(phone, {
    ...withoutFile({ ...item, isRevised: true }, item.files[0]),
    title: 'Boat',
  });
  await send();
  expect(await stored(item)).toMatchObject({ title: 'Boat', images: [] });
});

test('taking back a PDF whose reply was lost brings word that the earlier one was replaced', async () => {
  const project = await addProject(world, { pdf: true, isPublic: false });
  phone.network = losingFinalReply;
  const wrong = await queueSave(phone, draftFrom(project), [['pdf', await makePdf()]]);
  await send();
  phone.network = online;
  const item = await queueSave(phone, withoutFile({ ...wrong, isRevised: true }, wrong.files[0]));
  expect([hasLostPdf(item, project), hasLostPdf(item, await stored(item))]).toEqual([false, true]);
  await send();
  expect(phone.queue().failures[item.id]).toMatchObject({
    rejected: true,
    lastError: 'pdf_replaced',
  });
});
