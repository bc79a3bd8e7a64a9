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

export interface FamilyTables {
  sessionFeedback: SessionFeedbackRow;
  courseFeedback: CourseFeedbackRow;
  invitations: InvitationRow;
}
