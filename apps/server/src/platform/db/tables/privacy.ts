import type { Language } from '@makerspace/domain/people';
import type { Purpose } from '@makerspace/domain/privacy/consent';
import type { DataRequest } from '@makerspace/domain/privacy/schemas';

export interface ConsentRow {
  id: string;
  studentId: string;
  purpose: Purpose;
  granted: number;
  method: 'app' | 'paper';
  recordedBy: string;
  noticeVersion: number;
  language: Language;
  at: number;
  /** The later answer that ended this one. Null while it stands. */
  endedBy: string | null;
}

export interface DataRequestRow {
  id: string;
  hubId: string;
  studentId: string;
  /** The guardian who asked, or the staff member who recorded a withdrawal made on paper. */
  userId: string;
  kind: DataRequest['kind'];
  note: string;
  createdAt: number;
  status: DataRequest['status'];
  answer: string;
  answeredAt: number | null;
}

export interface PrivacyTables {
  consents: ConsentRow;
  dataRequests: DataRequestRow;
}
