import { defineProblems } from '../http/problem';

export const fileProblems = defineProblems({
  file_missing: [400, 'Send the file as multipart/form-data, in the field "file".'],
  file_incomplete: [400, 'The upload stopped before the end of the file.'],
  file_too_large: [413, 'The file is too large.'],
  file_empty: [422, 'The file is empty.'],
});
