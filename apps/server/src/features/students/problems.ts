import { MAX_GUARDIANS, MAX_ID_CARDS } from '@makerspace/domain/students/limits';

import { defineProblems } from '../../platform/http/problem';

export const studentProblems = defineProblems({
  too_many_guardians: [409, `A student has at most ${MAX_GUARDIANS} guardians.`],
  no_id_cards: [422, 'There are no students to print cards for.'],
  too_many_id_cards: [413, `One file holds ${MAX_ID_CARDS} cards. Print a course at a time.`],
});
