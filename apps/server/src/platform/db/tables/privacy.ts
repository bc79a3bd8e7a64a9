import type { Language } from '@makerspace/domain/people';
import type { DataRequest } from '@makerspace/domain/privacy/schemas';

export interface ConsentRow {
  id: string;
  studentId: string;
  purpose: 'taking_part' | 'public_projects';
  granted: number;
  method: 'app' | 'paper';
  recordedBy: string;
  noticeVersion: number;
  language: Language;
  at: number;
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
