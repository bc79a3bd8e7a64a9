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

/** An image, or the project's one PDF. `thumb`, `medium`, `full` and `pdf` are stored paths. */
export interface ProjectFileRow {
  projectId: string;
  id: string;
  position: number;
  thumb: string;
  medium: string;
  full: string;
  /** Null for an image, whose `pages` and `bytes` are 0. */
  pdf: string | null;
  width: number;
  height: number;
  pages: number;
  bytes: number;
}

export interface ProjectTables {
  projects: ProjectRow;
  projectFiles: ProjectFileRow;
  /** Files whose rows are gone, and which may still be on the disk. */
  discardedFiles: { path: string };
}
