export const roster = {
  intro:
    'Choose a spreadsheet with one row for each child, and headings like these. You see a preview before anything is saved.',
  columns: {
    phone: 'Guardian phone',
    name: 'Name',
    course: 'Course',
    studentId: 'Student ID',
    ignored: 'Not used',
  },
  about: {
    phone: 'Required. One or more mobile numbers.',
    name: 'Optional. Tells siblings apart.',
    course: 'Optional. Enrols the child in a course that you have added.',
    studentId: 'Optional. From an earlier import.',
  },
  privacy:
    "Names are never stored. Only keyed hashes (scrambled codes) of each name and its numbers are kept, so that nobody is added twice. You get your sheet back with each child's student ID.",
  choose: 'Choose a file',
  chooseAnother: 'Another file',
  import: 'Import',
  sheet: 'Sheet',
  sheetHint: 'One sheet is imported at a time.',
  enrolIn: 'Also enrol them all in',
  noCourse: 'No course',
  counts: {
    created: 'New students',
    unchanged: 'Already in the hub',
    linked: 'Guardians added to them',
    enrolled: 'New enrolments',
    problems: 'Rows left out',
    unlinked: 'Numbers unlinked',
  },
  row: 'Row {{row}}',
  problems: 'Rows to fix and import again',
  notices: 'Worth a look',
  imported: 'The roster is imported.',
  keep: 'Keep your key to who is who',
  keepHint:
    'This is your sheet with the student IDs added. The app keeps no names, so save it somewhere private. To get it again, import the same file.',
  saveSheet: 'Save the sheet',
  fileName: 'Roster',
  limits: 'Excel, OpenDocument or CSV, up to {{rows}} rows and {{megabytes}} MB.',
  read: 'Nothing is saved yet. The headings are in row {{row}}.',
  hidden:
    'What the file hides is left out. Rows: {{rows}}, columns: {{columns}}, sheets: {{sheets}}.',
  columnsTitle: 'What each column is',
  column: 'Column {{letter}}',
  role: 'This column holds',
  roleHint: 'Whoever is linked as a guardian can read the child’s records.',
  doubtful: 'Are these guardians’ numbers?',
  rowsAre: 'Each row is',
  rowsAreChildren: 'One child',
  rowsAreGuardians: 'One guardian of a child',
  sameChild: 'The same child?',
  sameChildHint: 'Each of these rows waits for your answer.',
  sameName: 'Same name',
  otherName: 'Another name, or none',
  isChild: 'Yes, {{publicCode}}',
  isNew: 'A new child',
  allSame: 'Yes to all',
  allNew: 'The rest are new',
  left: 'Numbers that left their row',
  leftHint: 'A number that stays linked can still read the child’s records.',
  keepLinked: 'Keep linked',
  unlink: 'Unlink',
  unlinkWrong: 'Unlink: a wrong number',
  whichCourse: 'Which course is “{{title}}”?',
  from: 'On the register from',
  rows: 'Rows {{rows}}',
  leaveTitle: 'Leave without saving the sheet?',
  leaveMessage: 'It is your only list of which name has which ID.',
  leave: 'Leave',
  remarks: {
    phone_missing: 'There is no guardian phone number.',
    phone_invalid: 'A phone number is not a Sri Lankan mobile number. Write it like 077 123 4567.',
    phone_rounded:
      'Excel rounded the phone number and lost its last digits. Format the column as Text and type the number again.',
    phone_landline: 'The phone number is a landline. Sign-in codes need a mobile number.',
    phone_foreign:
      'The phone number is from another country. Sign-in codes need a Sri Lankan mobile number.',
    phone_too_many: 'The child would have more than {{limit}} guardians.',
    name_unreadable:
      'The name lost its letters when the file was saved, so siblings cannot be told apart. Save the original as .xlsx or as CSV UTF-8.',
    row_repeated:
      'This repeats the name and guardian of row {{otherRow}}. If it is another child, make the names differ.',
    id_unknown: 'This hub has no student with that ID. Correct it, or clear it to add a child.',
    id_mismatch:
      'The student ID belongs to another child than the name and phone numbers. The rows may have been sorted without their IDs.',
    id_repeated:
      'Row {{otherRow}} has the same student ID. If this is another child, clear the ID.',
    phone_skipped: 'A landline or foreign number is passed over. The mobile number is used.',
    guardian_unlinked:
      'A number in this row is no longer linked to {{publicCode}}, and an import does not link it again.',
    maybe_known: 'It may be {{publicCode}}, and waits for your answer.',
    phone_unconfirmed:
      'The mobile number is in a column that may not be the guardians’. Say which column is.',
    cell_error: 'A cell shows an error, such as #N/A. Correct it.',
    not_guardian: 'This contact is not said to be a parent or guardian, and so is not linked.',
    layout_family:
      'The file has one row per family, with several children in a row. Give each child a row.',
    layout_person:
      'The file has one row per person, adults included. Give each child a row, with the guardians’ numbers in it.',
    layout_guardian: 'The file seems to have one row per guardian. Say what each row is.',
    course_unknown:
      'This hub has no course with that title. Nobody is enrolled in it until you add or choose one.',
    course_ended:
      'The course with that title has ended. Nobody is enrolled in it until you add or choose one.',
    course_ambiguous:
      'Several courses have that title. Nobody is enrolled in it until you choose one.',
    namesake:
      'Row {{otherRow}} has the same name with other guardians. They count as two children.',
    guardian_left: 'A number has left this row, and is still linked to {{publicCode}}.',
  },
  errors: {
    roster_type: 'This is not a roster. Save the spreadsheet as .xlsx or as CSV UTF-8.',
    roster_damaged: 'The workbook is damaged. Open it, and save it again as .xlsx or as CSV UTF-8.',
    roster_encoding:
      'The headings lost their letters when the file was saved. Save the original as .xlsx or as CSV UTF-8.',
    roster_quote: 'A quotation mark in row {{row}} swallows the rows below it. Remove it.',
    roster_no_headings:
      'No column of phone numbers was found. Put a heading such as “Guardian phone” above them.',
    roster_no_rows: 'The file has no rows of children.',
    roster_no_such_sheet: 'That sheet is not in the file.',
    roster_too_large: 'The file is too large. Copy its rows into smaller files.',
    roster_password: 'The workbook has a password. Save it without one.',
    roster_hidden:
      'This .ods file hides rows, columns or sheets. Save it as .xlsx, so that they are left out.',
  },
};
