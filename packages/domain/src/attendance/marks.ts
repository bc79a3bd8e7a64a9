export const MARKS = ['present', 'late', 'absent', 'excused'] as const;
export type Mark = (typeof MARKS)[number];

export const NOTE_FIELDS = ['classwork', 'outcomes', 'homework'] as const;
export type NoteField = (typeof NOTE_FIELDS)[number];

export const MAX_NOTE_LENGTH = 4000;
export const MAX_BATCH_ITEMS = 1000;

export const REJECT_REASONS = [
  'malformed',
  'unknown_session',
  'unknown_student',
  'unknown_course',
  'code_taken',
] as const;
export type RejectReason = (typeof REJECT_REASONS)[number];

export const HOLD_REASONS = [
  'after_lock',
  'arrived_late',
  'not_on_roster',
  'session_moved',
  'doubtful_clock',
  'replaced_phone',
  'former_staff',
] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

/** How a held item stopped waiting: by a coordinator's word, or by its author's later one. */
export const DECISIONS = ['accepted', 'declined', 'replaced', 'withdrawn'] as const;
export type Decision = (typeof DECISIONS)[number];

/** What an item is about within its session: a student's id, or a note's field. */
export function subjectOf(
  item: { kind: 'mark'; studentId: string } | { kind: 'note'; field: NoteField },
): string {
  return item.kind === 'mark' ? item.studentId : item.field;
}

/** What an item says about its subject. Null clears a mark. */
export function valueOf(
  item: { kind: 'mark'; mark: Mark | null } | { kind: 'note'; text: string },
): string | null {
  return item.kind === 'mark' ? item.mark : item.text;
}
