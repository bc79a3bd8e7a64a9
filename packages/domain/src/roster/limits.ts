export const ROSTER_MAX_MEGABYTES = 5;
export const ROSTER_MAX_BYTES = ROSTER_MAX_MEGABYTES * 2 ** 20;

/** Rows below the headings, empty ones included. */
export const ROSTER_MAX_ROWS = 10_000;
export const ROSTER_MAX_COLUMNS = 500;
