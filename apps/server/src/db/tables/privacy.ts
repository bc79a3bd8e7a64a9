import type { Language } from '@makerspace/domain/people';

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

export interface PrivacyTables {
  consents: ConsentRow;
}
