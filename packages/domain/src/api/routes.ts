import { ABSENCE_ROUTES } from '../absences/routes';
import { ACCOUNT_ROUTES } from '../account/routes';
import { ANNOUNCEMENT_ROUTES } from '../announcements/routes';
import { ATTENDANCE_REPORT_ROUTES } from '../attendance/report-routes';
import { ATTENDANCE_ROUTES } from '../attendance/routes';
import { AUTH_ROUTES } from '../auth/routes';
import { CACHE_ROUTES } from '../cache/routes';
import { CERTIFICATE_ROUTES } from '../certificates/routes';
import { CLOSURE_ROUTES } from '../closures/routes';
import { COURSE_ROUTES } from '../courses/routes';
import { COVER_ROUTES } from '../covers/routes';
import { DIRECTORY_ROUTES } from '../directory/routes';
import { FAMILY_ROUTES } from '../family/routes';
import { FEEDBACK_ROUTES } from '../feedback/routes';
import { HUB_ROUTES } from '../hubs/routes';
import { INVITATION_ROUTES } from '../invitations/routes';
import { MERGING_ROUTES } from '../merging/routes';
import { NOTIFICATION_ROUTES } from '../notifications/routes';
import { PRIVACY_ROUTES } from '../privacy/routes';
import { PROJECT_ROUTES } from '../projects/routes';
import { RECOVERY_ROUTES } from '../recovery/routes';
import { REPORT_ROUTES } from '../reports/routes';
import { ROSTER_ROUTES } from '../roster/routes';
import { SESSION_ROUTES } from '../sessions/routes';
import { STUDENT_ROUTES } from '../students/routes';
import { TEXT_ROUTES } from '../texts/routes';

/** Every route of the API. The app imports only its types, since the schemas would slow its start. */
export const ROUTES = {
  ...ABSENCE_ROUTES,
  ...ACCOUNT_ROUTES,
  ...ANNOUNCEMENT_ROUTES,
  ...ATTENDANCE_REPORT_ROUTES,
  ...ATTENDANCE_ROUTES,
  ...AUTH_ROUTES,
  ...CACHE_ROUTES,
  ...CERTIFICATE_ROUTES,
  ...CLOSURE_ROUTES,
  ...COURSE_ROUTES,
  ...COVER_ROUTES,
  ...DIRECTORY_ROUTES,
  ...FAMILY_ROUTES,
  ...FEEDBACK_ROUTES,
  ...HUB_ROUTES,
  ...INVITATION_ROUTES,
  ...MERGING_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...PRIVACY_ROUTES,
  ...PROJECT_ROUTES,
  ...REPORT_ROUTES,
  ...RECOVERY_ROUTES,
  ...ROSTER_ROUTES,
  ...SESSION_ROUTES,
  ...STUDENT_ROUTES,
  ...TEXT_ROUTES,
};

export type Routes = typeof ROUTES;
