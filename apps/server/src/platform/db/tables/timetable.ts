import type { ExtraState } from '@makerspace/domain/attendance/extra-classes';

export interface CourseRow {
  id: string;
  hubId: string;
  title: string;
  summary: string;
  startDate: string;
  endDate: string;
  certThresholdPct: number;
}

export interface EnrollmentRow {
  id: string;
  studentId: string;
  courseId: string;
  startDate: string;
  /** The last day on the roster, once withdrawn. */
  endDate: string | null;
}

export interface SessionRow {
  id: string;
  courseId: string;
  hubId: string;
  trainerId: string;
  startsAt: number;
  endsAt: number;
  /** `completed` is worked out when a session is read. */
  status: 'scheduled' | 'changed' | 'cancelled';
  isSpecial: number;
  /** Null unless a trainer started it as an extra class. */
  extra: ExtraState | null;
  createdAt: number;
  updatedAt: number;
  /** When it was last moved to another day. */
  movedAt: number | null;
  /** The start that it had in its weekly pattern, if it alone was moved. */
  plannedAt: number | null;
  specialTitle: string | null;
  specialWords: string | null;
  /** The closure that cancelled it. */
  closureId: string | null;
  /** The bulletin with its latest news. */
  lastBulletinId: string | null;
  /** The hub's version at the last change to this register. */
  version: number;
}

export interface ClosureRow {
  id: string;
  hubId: string;
  from: string;
  to: string;
  reason: string;
}

export interface TimetableTables {
  closures: ClosureRow;
  courses: CourseRow;
  enrollments: EnrollmentRow;
  sessions: SessionRow;
}
