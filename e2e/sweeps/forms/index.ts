import account from './account';
import certificates from './certificates';
import courses from './courses';
import family from './family';
import hub from './hub';
import outbox from './outbox';
import privacy from './privacy';
import projects from './projects';
import reviews from './reviews';
import timetable from './timetable';

export const FORMS = [
  account,
  certificates,
  courses,
  family,
  hub,
  outbox,
  privacy,
  projects,
  reviews,
  timetable,
].flat();
