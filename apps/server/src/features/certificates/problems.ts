import { defineProblems } from '../../platform/http/problem';

export const certificateProblems = defineProblems({
  public_url_missing: [
    409,
    'Certificates print the address of this server, so set PUBLIC_URL first.',
  ],
  certificate_exists: [409, 'This student already has a certificate for this course.'],
  not_on_course: [409, 'This student was never enrolled in this course.'],
  course_not_started: [409, 'This course has not started, so nobody has completed it.'],
  consent_refused: [409, 'A refusal of taking part stands for this student.'],
  certificate_not_valid: [409, 'This certificate has been revoked.'],
  certificate_replaced: [409, 'This certificate has been replaced. Revoke the new one instead.'],
  no_certificates: [409, 'This course has no valid certificates.'],
  too_many_certificates: [413, 'One file holds at most `limit` certificates.'],
});
