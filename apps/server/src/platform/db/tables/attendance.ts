import type { Decision, HoldReason, Mark } from '@makerspace/domain/attendance/marks';
import type { Generated } from 'kysely';

export interface EntryRow {
  /** The item's id, chosen by the device. */
  id: string;
  sessionId: string;
  /** A student's id, a note's field, or `session` for the item that started an extra class. */
  subject: string;
  /** A mark, a note's text, or null for a cleared mark. */
  value: string | null;
  stamp: number;
  fill: number;
  doubtful: number;
  /** The `deviceKey` of the user and device that gave this value. */
  device: string;
}

/** Every item that was ever stored. */
export interface HistoryRow extends EntryRow {
  /** 1 for the highest-ranked item of each session and subject, leaving out held ones. */
  stands: number;
  markedBy: string;
  syncedAt: number;
  heldReason: HoldReason | null;
  /** An item with a decision takes no further part. */
  decision: Decision | null;
  /** The kind of an item that is neither a mark nor a note, and so never stands. */
  act: 'session' | 'newcomer' | 'withdrawal' | null;
  walkIn: number;
  /** 1 while this is its author's last word, and a different value stands. */
  lost: number;
  /** 1 once it can make no further difference, so that judging need not load it. */
  spent: number;
  /** The hub's version when there was last something to tell its author. */
  outcomeVersion: number | null;
}

export interface AttendanceTables {
  attendanceHistory: Omit<HistoryRow, 'walkIn' | 'lost' | 'spent'> &
    Record<'walkIn' | 'lost' | 'spent', Generated<number>>;
  /** A view of `attendanceHistory`: the items that stand. */
  registerEntries: EntryRow;
  /** The courses in which a child has an entry. */
  markedCourses: { courseId: string; studentId: string };
  /** A view of `registerEntries`: the marks that stand, without notes and cleared marks. */
  marks: { sessionId: string; studentId: string; mark: Mark };
  /** The ids that devices chose for an extra class which a colleague had already started. */
  sessionAliases: { id: string; sessionId: string };
  /** The children who were merged into another. */
  studentAliases: { id: string; publicCode: string; studentId: string };
  /** The children who were added in a register, until a coordinator has reviewed them. */
  newcomers: { studentId: string };
  /** A keyed hash of each newcomer's id. It outlives an erasure, so no upload can undo one. */
  admissions: { key: string };
  /** Student IDs that a user's devices hold ready for newcomers. */
  spareCodes: { publicCode: string; userId: string; reservedAt: number };
}
