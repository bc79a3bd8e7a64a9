export interface ProjectRow {
  id: string;
  studentId: string;
  sessionId: string | null;
  title: string;
  description: string;
  isPublic: number;
  publicSlug: string;
  createdAt: number;
}

export interface ProjectTables {
  projects: ProjectRow;
}
