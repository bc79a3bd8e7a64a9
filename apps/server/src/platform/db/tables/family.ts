export interface SessionFeedbackRow {
  id: string;
  sessionId: string;
  studentId: string;
  parentId: string;
  stars: number;
  note: string;
  updatedAt: number;
}

export interface CourseFeedbackRow {
  id: string;
  courseId: string;
  studentId: string;
  parentId: string;
  stars: number;
  text: string;
  submittedAt: number;
}

export interface InvitationRow {
  id: string;
  sessionId: string;
  studentId: string;
  status: 'pending' | 'accepted' | 'declined';
  respondedBy: string | null;
  respondedAt: number | null;
}

export interface ApologyRow {
  sessionId: string;
  studentId: string;
  sentBy: string;
  sentAt: number;
  /** The session's day at that time. */
  day: string;
}

/** An absence that the child's guardians were told of. */
export interface ToldAbsenceRow {
  sessionId: string;
  studentId: string;
  /** The `refId` of the notifications that told it. */
  refId: string;
}

export interface FamilyTables {
  apologies: ApologyRow;
  toldAbsences: ToldAbsenceRow;
  sessionFeedback: SessionFeedbackRow;
  courseFeedback: CourseFeedbackRow;
  invitations: InvitationRow;
}
