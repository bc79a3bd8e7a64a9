import { DAY_MS, HOUR_MS, toIso } from '@makerspace/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';

import { markItem, noteItem, seedHub, sendItems, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
let world: TestHub;
beforeEach(async () => {
  server.clock.stop('2027-01-06T04:00:00Z');
  world = await seedHub(server, { studentCount: 2 });
});

function stamp() {
  server.clock.advance(1000);
  return { clientMarkedAt: toIso(server.clock.now()) };
}
const tap = (mark: string | null, fields = {}) =>
  markItem(world.session, world.student, mark, { ...stamp(), ...fields });
const withdrawal = () => tap(null, { kind: 'withdrawal' });
const send = (...items) => sendItems(world.trainer, items);
const standing = async () =>
  (await world.parent.ok('GET', `/students/${world.student.id}/attendance`)).items[0]?.mark;
const heldMarks = (query = '') =>
  world.coordinator.ok('GET', `/hubs/${world.hub.id}/held-marks${query}`);
const waiting = async () =>
  (await heldMarks()).items.flatMap(({ held }) => held.map((it) => it.mark));
const decide = (decision: string, ...items) =>
  world.coordinator.ok('POST', `/hubs/${world.hub.id}/held-marks/decision`, {
    decision,
    itemIds: items.map(({ id }) => id),
  });

/** Each call gives what is new since the last, as `[own value, status, the value that stands]`. */
function follow(account = world.trainer) {
  let query = '';
  return async () => {
    const { items, cursor } = await account.ok('GET', `/hubs/${world.hub.id}/outcomes${query}`);
    query = `?after=${cursor}`;
    return items.map(({ item, status, current }) => [item.text ?? item.mark, status, current]);
  };
}

describe('whoever lost', () => {
  test.each(['first', 'last'])('is told, with her text, when she syncs %s', async (order) => {
    const { trainer, coordinator, session } = world;
    const write = (mark, text) => [tap(mark), noteItem(session, 'homework', text, stamp())];
    const turns = [
      [trainer, write('absent', 'Page 4')],
      [coordinator, write('late', 'Page 9')],
    ];
    for (const [sender, items] of order === 'first' ? turns : turns.reverse())
      await sendItems(sender, items);

    const news = follow();
    expect(await news()).toEqual([
      ['absent', 'lost', 'late'],
      ['Page 4', 'lost', 'Page 9'],
    ]);
    expect([await news(), await follow(coordinator)()]).toEqual([[], []]);
    await send(noteItem(session, 'homework', 'Page 4', stamp()));
    expect(await news()).toEqual([['Page 4', 'closed', 'Page 4']]);
    expect(await follow(coordinator)()).toEqual([['Page 9', 'lost', 'Page 4']]);
  });

  test('to an equal value or to her own change hears nothing', async () => {
    await send(tap('absent'), tap('late'));
    await sendItems(world.coordinator, [tap('late')]);
    expect(await follow()()).toEqual([]);
  });

  test('to her own other device hears of it on the device that lost', async () => {
    const browser = await server.signIn(world.trainer.phone);
    await send(tap('absent'));
    await sendItems(browser, [tap('late')]);
    expect(await follow()()).toEqual([['absent', 'lost', 'late']]);
    expect(await follow(browser)()).toEqual([['absent', 'closed', 'late']]);
  });
});

test("a fill beats a colleague's earlier clear, which also wipes an older tap, in any order", async () => {
  for (const order of ['012', '021', '102', '120', '201', '210']) {
    const session = await world.addSession();
    const items = [tap('absent'), tap(null), tap('present', { fill: true })];
    for (const index of order)
      await sendItems(world.coordinator, [{ ...items[index], sessionId: session.id }]);
    const register = await world.trainer.ok('GET', `/sessions/${session.id}/register`);
    expect(register.session.entries[world.student.id].value, order).toBe('present');
  }
});

describe('on a register that locked long ago', () => {
  beforeEach(async () => {
    await send(tap('present'));
    server.clock.advance(40 * DAY_MS);
  });

  test('the trainer learns what was decided about each correction', async () => {
    const [first, second] = [tap('absent'), tap('late', { studentId: world.students[1].id })];
    const news = follow();
    await send(first, second);
    expect(await news()).toEqual([
      ['absent', 'held', 'present'],
      ['late', 'held', null],
    ]);
    await decide('accepted', first);
    await decide('declined', second);
    expect(await news()).toEqual([
      ['absent', 'accepted', 'absent'],
      ['late', 'declined', null],
    ]);
    expect(await send(second)).toEqual([
      { status: 'held', reason: 'after_lock', decision: 'declined' },
    ]);
  });

  test.each(['in order', 'out of order'])(
    'a second correction replaces the first, sent %s',
    async (order) => {
      const items = [tap('absent'), tap('excused')];
      for (const item of order === 'in order' ? items : items.toReversed()) await send(item);
      expect(await waiting()).toEqual(['excused']);
      const reply = await decide('accepted', ...items);
      expect(reply.decided).toBe(1);
      expect(reply.results).toContainEqual({ id: items[0].id, decision: 'replaced' });
      expect(await standing()).toBe('excused');
    },
  );

  test("a withdrawal takes back only the sender's earlier request, and says when it is too late", async () => {
    await sendItems(await world.addStaff(), [tap('late')]);
    const [asked, withdrawn, askedAgain] = [tap('absent'), withdrawal(), tap('excused')];
    await send(asked);
    expect([await send(withdrawn), await waiting()]).toEqual([[{ status: 'applied' }], ['late']]);
    expect(await decide('accepted', asked)).toEqual({
      decided: 0,
      results: [{ id: asked.id, decision: 'withdrawn' }],
    });

    await send(askedAgain, withdrawn);
    await decide('accepted', askedAgain);
    expect(await send(withdrawal())).toEqual([{ status: 'superseded', current: 'excused' }]);
  });

  test('a fill that is undone asks for nothing', async () => {
    const fill = { fill: true, studentId: world.students[1].id };
    await send(tap('present', fill), tap(null, fill));
    expect(await waiting()).toEqual([]);
  });

  test("a coordinator's own marks need no approval, and nobody else can claim that", async () => {
    expect(await send(tap('absent', { approved: true }))).toMatchObject([{ status: 'held' }]);
    expect(await sendItems(world.coordinator, [tap('late', { approved: true })])).toEqual([
      { status: 'applied' },
    ]);
    expect(await standing()).toBe('late');
  });
});

test('held marks and outcomes come in pages that miss nothing', async () => {
  const { students, addSession, addStudent, trainer, hub } = world;
  while (students.length < 15) students.push(await addStudent());
  const ids = [];
  for (let index = 0; index < 15; index++) {
    const session = await addSession(
      Date.parse(world.session.startsAt) - 9 * DAY_MS - (index % 3) * HOUR_MS,
    );
    const items = students.map((student) => markItem(session, student, 'late', stamp()));
    await send(...items);
    ids.push(...items.map(({ id }) => id));
  }

  const pages = [await heldMarks()];
  while (pages.at(-1).next) pages.push(await heldMarks(`?before=${pages.at(-1).next}`));
  expect([pages.length, pages[0].total, pages[0].items.length]).toEqual([8, 225, 2]);
  const listed = pages.flatMap(({ items }) => items).flatMap(({ held }) => held);
  expect(listed.map(({ id }) => id).sort()).toEqual(ids.toSorted());

  const first = await trainer.ok('GET', `/hubs/${hub.id}/outcomes`);
  const rest = await trainer.ok('GET', `/hubs/${hub.id}/outcomes?after=${first.next}`);
  expect([...first.items, ...rest.items].map(({ item }) => item.id)).toEqual(ids);
  expect(rest.next).toBeUndefined();
});
