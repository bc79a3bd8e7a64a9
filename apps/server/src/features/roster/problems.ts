import {
  ROSTER_MAX_COLUMNS,
  ROSTER_MAX_MEGABYTES,
  ROSTER_MAX_ROWS,
} from '@makerspace/domain/roster/limits';

import { defineProblems } from '../../platform/http/problem';

const SAVE_AGAIN = 'as .xlsx or as CSV UTF-8';

export const rosterProblems = defineProblems({
  roster_type: [415, `This is not a roster. Save the spreadsheet ${SAVE_AGAIN}.`],
  roster_password: [415, `The workbook has a password. Save it without one, ${SAVE_AGAIN}.`],
  roster_hidden: [
    422,
    'This .ods file hides rows, columns or sheets. Save it as .xlsx, so that they are left out.',
  ],
  roster_damaged: [422, `The workbook is damaged. Open it, and save it again ${SAVE_AGAIN}.`],
  roster_encoding: [
    422,
    `Headings lost their letters in the encoding that the file was saved with. Save the original ${SAVE_AGAIN}.`,
  ],
  roster_quote: [422, 'A quotation mark is left open, and swallows the rows below it. Remove it.'],
  roster_no_headings: [
    422,
    'No column of phone numbers was found. Put a heading such as "Guardian phone" above them.',
  ],
  roster_no_rows: [422, 'The file has no rows of children.'],
  roster_no_such_sheet: [422, 'The workbook does not have that many sheets with a roster.'],
  roster_too_large: [
    413,
    `A roster has at most ${ROSTER_MAX_ROWS} rows, ${ROSTER_MAX_COLUMNS} columns and ${ROSTER_MAX_MEGABYTES} MB. Copy the rows into smaller files.`,
  ],
});
