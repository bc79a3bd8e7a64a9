import { defineProblems } from '../../platform/http/problem';

export const certificateProblems = defineProblems({
  public_url_missing: [
    409,
    'Certificates print the address of this server, so set PUBLIC_URL first.',
  ],
  certificate_exists: [409, 'This student already has a certificate for this course.'],
  not_on_course: [409, 'This student was never enrolled in this course.'],
});
