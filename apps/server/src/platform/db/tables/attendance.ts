import type { HoldReason, Mark } from '@makerspace/domain/attendance/marks';

export interface EntryRow {
  /** The item's id, chosen by the device. */
  id: string;
  sessionId: string;
  /** A student's id, or a note's field. */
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
  decision: 'accepted' | 'declined' | null;
}

export interface AttendanceTables {
  attendanceHistory: HistoryRow;
  /** A view of `attendanceHistory`: the items that stand. */
  registerEntries: EntryRow;
  /** The courses in which a child has an entry. */
  markedCourses: { courseId: string; studentId: string };
  /** A view of `registerEntries`: the marks that stand, without notes and cleared marks. */
  marks: { sessionId: string; studentId: string; mark: Mark };
}
