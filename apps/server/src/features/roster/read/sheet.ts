/** A sheet as its owner sees it. Positions are counted from 0. */
export interface Sheet {
  name: string;
  /** What is hidden is blank, and a cell that is merged downwards has its text in each row. */
  rows: string[][];
  /** The cells that are merged sideways. A CSV file cannot say. */
  spans: { row: number; first: number; last: number }[];
  /** How many hidden rows and columns hold anything. */
  hidden: { rows: number; columns: number };
}

/** Rows times columns, up to a sheet's farthest value. */
export const MAX_CELLS = 1_000_000;

export function widthOf(rows: string[][]): number {
  return rows.reduce((widest, cells) => Math.max(widest, cells.findLastIndex(Boolean) + 1), 0);
}
