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
  /** The hub's version at the last change to this register. */
  version: number;
}

export interface TimetableTables {
  courses: CourseRow;
  enrollments: EnrollmentRow;
  sessions: SessionRow;
}
