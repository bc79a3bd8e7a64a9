/** What the audit log records of the timetable. Their details may hold `course`, `from`, `to` and `total`. */
export type TimetableAction =
  | `course_${'added' | 'changed' | 'deleted'}`
  | `sessions_${'added' | 'moved' | 'reassigned' | 'cancelled' | 'reinstated'}`
  | 'enrollment_changed'
  | 'enrollment_removed'
  | 'hub_closed'
  | 'hub_reopened'
  | 'invitation_withdrawn'
  | 'enrollment_added'
  | 'enrollment_withdrawn'
  | 'texts_ordered';
