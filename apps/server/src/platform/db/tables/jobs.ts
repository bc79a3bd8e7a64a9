export interface JobRow {
  id: string;
  kind: string;
  /** JSON. */
  input: string;
  /** When it is next due. A claim moves it ahead. */
  runAt: number;
  attempts: number;
}

export interface JobTables {
  jobs: JobRow;
}
