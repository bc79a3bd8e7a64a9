import type { DataContext } from '../../platform/context';
import { anyOf, groupBy, insertAll } from '../../platform/db/bulk';
import type { AttendanceTables, HistoryRow } from '../../platform/db/tables/attendance';
import { topics } from '../../platform/events/bus';
import { noteAbsences } from '../absences/job';
import { isNoteField, type Item, type Register, standingFor } from './registers';

function toRow(item: Item): HistoryRow {
  const { fill, doubtful, stands, lost, spent, walkIn } = item;
  return {
    ...item,
    fill: +fill,
    doubtful: +doubtful,
    stands: +stands,
    lost: +lost,
    spent: +spent,
    walkIn: +walkIn,
  };
}

/** Nearly every item leaves the other columns at their defaults, and is written faster without them. */
async function insertItems({ db }: DataContext, items: Item[]): Promise<void> {
  const isPlain = (item: Item): boolean =>
    !item.act && !item.walkIn && !item.spent && item.outcomeVersion === null;
  const plainRows = items.filter(isPlain).map((item) => ({
    id: item.id,
    sessionId: item.sessionId,
    subject: item.subject,
    value: item.value,
    stamp: item.stamp,
    fill: +item.fill,
    doubtful: +item.doubtful,
    stands: +item.stands,
    device: item.device,
    markedBy: item.markedBy,
    syncedAt: item.syncedAt,
  }));
  await insertAll(db, 'attendanceHistory', plainRows);
  await insertAll(db, 'attendanceHistory', items.filter((item) => !isPlain(item)).map(toRow));
}

/** Staff hear of any new item. Guardians hear of their child's mark, and of a note. */
function audienceOf({ session, expected, items, overturned }: Register): string[] {
  const subjects = [...overturned].some(isNoteField)
    ? [...expected, ...items.keys()]
    : [...overturned];
  return [topics.staff(session.hubId), ...subjects.map(topics.student)];
}

/** Most changed items share a fate, so one statement serves many. */
async function saveFates({ db }: DataContext, items: Item[]): Promise<void> {
  const alike = groupBy(items.map(toRow), (it) =>
    [it.stands, it.lost, it.spent, it.decision, it.outcomeVersion].join(),
  );
  for (const rows of alike.values()) {
    const { stands, lost, spent, decision, outcomeVersion } = rows[0] ?? {};
    const ids = rows.map(({ id }) => id);
    await db
      .updateTable('attendanceHistory')
      .set({ stands, lost, spent, decision, outcomeVersion })
      .where('id', 'in', anyOf(db, ids))
      .execute();
  }
}

/** The children who now have an entry in a course for the first time. */
function firstMarksIn(registers: Register[]): AttendanceTables['markedCourses'][] {
  const rows = new Map<string, AttendanceTables['markedCourses']>();
  for (const register of registers) {
    const { courseId } = register.session;
    for (const subject of register.overturned) {
      if (register.markedInCourse.has(subject) || isNoteField(subject)) continue;
      if (standingFor(register, subject))
        rows.set(courseId + subject, { courseId, studentId: subject });
    }
  }
  return [...rows.values()];
}

export async function saveRegisters(tx: DataContext, opened: Iterable<Register>): Promise<void> {
  const { db } = tx;
  const registers = [...opened].filter(
    (it) => it.added.size + it.changed.size + it.overturned.size > 0,
  );
  if (registers.length === 0) return;
  const sessionIds = registers.map((register) => register.session.id);
  const added = registers.flatMap((register) => [...register.added]);
  const changed = registers.flatMap((register) => [...register.changed]);
  await insertItems(tx, added);
  await saveFates(tx, changed);
  await noteAbsences(tx, registers);
  await insertAll(db, 'markedCourses', firstMarksIn(registers));
  await db
    .updateTable('sessions')
    .set((eb) => ({
      version: eb.selectFrom('hubs').select('hubs.version').whereRef('hubs.id', '=', 'hubId'),
      updatedAt: tx.now(),
    }))
    .where('id', 'in', anyOf(db, sessionIds))
    .execute();
  tx.publish(registers.flatMap(audienceOf), { type: 'changed', kinds: ['registers'] });
}
