export interface ProjectRow {
  id: string;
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
  /** The children who made a project. It has at least one, and all are of one hub. */
  projectMakers: { projectId: string; studentId: string; position: number };
  /** The PDF's pages, drawn. With no row it is still to be drawn, and with no path it cannot be. */
  publicPdfs: { projectId: string; path: string | null; bytes: number };
  /** A picture of each of those pages, for the trainer's preview. */
  publicPdfPages: { projectId: string; page: number; path: string };
}
