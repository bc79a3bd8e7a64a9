export interface CoverRequestRow {
  id: string;
  hubId: string;
  sessionId: string;
  requestedBy: string;
  acceptedBy: string | null;
  status: 'open' | 'filled' | 'withdrawn';
  createdAt: number;
}

export interface AnnouncementRow {
  id: string;
  hubId: string;
  authorId: string;
  title: string;
  body: string;
  toFamilies: number;
  createdAt: number;
}

export interface StaffTables {
  coverRequests: CoverRequestRow;
  announcements: AnnouncementRow;
}
