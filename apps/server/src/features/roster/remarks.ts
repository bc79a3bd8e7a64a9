import type {
  RowNotice,
  RowNoticeCode,
  RowProblem,
  RowProblemCode,
} from '@makerspace/domain/roster/schemas';
import { MAX_GUARDIANS } from '@makerspace/domain/students/limits';

export type Fault = Omit<RowProblem, 'message'>;
export type Caution = Omit<RowNotice, 'message'>;

type Values = Pick<Fault, 'otherRow' | 'publicCode'>;

const MESSAGES: Record<RowProblemCode | RowNoticeCode, (values: Values) => string> = {
  phone_missing: () => 'There is no guardian phone number.',
  phone_invalid: () =>
    'A phone number is not a Sri Lankan mobile number. Write it like 077 123 4567.',
  phone_rounded: () =>
    'Excel rounded the phone number and lost its last digits. Format the column as Text and type the number again.',
  phone_landline: () => 'The phone number is a landline. Sign-in codes need a mobile number.',
  phone_foreign: () =>
    'The phone number is from another country. Sign-in codes need a Sri Lankan mobile number.',
  phone_too_many: () => `There are more than ${MAX_GUARDIANS} guardian phone numbers.`,
  name_unreadable: () =>
    'The name lost its letters in the encoding that the file was saved with, so siblings cannot be told apart. Save the original as .xlsx or as CSV UTF-8.',
  phone_unconfirmed: () =>
    "The row's mobile number is in a column that may not be the guardians'. Say which column is.",
  cell_error: () => 'A cell shows an error, such as #N/A. Correct it.',
  not_guardian: () => 'This contact is not said to be a parent or guardian, and so is not linked.',
  layout_family: () =>
    'The file has one row per family, with several children in a row. Give each child a row.',
  layout_person: () =>
    "The file has one row per person, adults included. Give each child a row, with the guardians' numbers in it.",
  layout_guardian: () =>
    'The file seems to have one row per guardian. Say whether rows with the same name are one child.',
  row_repeated: ({ otherRow }) =>
    `This repeats the name and guardian of row ${otherRow}. If it is another child, make the names differ.`,
  id_unknown: () => 'This hub has no student with that ID. Correct it, or clear it to add a child.',
  id_mismatch: () =>
    'The student ID belongs to another child than the name and phone numbers. The rows may have been sorted without their IDs.',
  id_repeated: ({ otherRow }) =>
    `Row ${otherRow} has the same student ID. If this is another child, clear the ID.`,
  course_unknown: () =>
    'This hub has no course with that title, so the child is not enrolled in it. Add or choose the course.',
  course_ended: () =>
    'The course with that title has ended, so the child is not enrolled in it. Add or choose the course.',
  course_ambiguous: () =>
    'Several courses have that title, so the child is not enrolled in it. Choose one.',
  namesake: ({ otherRow }) =>
    `Row ${otherRow} has the same name with other guardians. They count as two children.`,
  guardian_left: ({ publicCode }) =>
    `A number has left this row, and can still read the records of ${publicCode} until it is unlinked.`,
  phone_skipped: () => 'A landline or foreign number was passed over. The mobile number was used.',
  guardian_unlinked: ({ publicCode }) =>
    `A number in this row is no longer linked to ${publicCode}, and an import does not link it again.`,
  maybe_known: ({ publicCode }) =>
    `Is this the same child as ${publicCode}? Answer, or put that student ID in the row.`,
};

/** In the order of the rows, each with its English message. */
export function worded<Remark extends Fault | Caution>(
  remarks: Remark[],
): (Remark & { message: string })[] {
  return remarks
    .map((remark) => ({ ...remark, message: MESSAGES[remark.code](remark) }))
    .sort((a, b) => a.row - b.row);
}
