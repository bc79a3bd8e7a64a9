import type { OpenContext } from '../platform/context';
import type { Api } from '../platform/http/api';
import { absenceRoutes } from './absences/routes';
import { accountRoutes } from './account/routes';
import { announcementRoutes } from './announcements/routes';
import { apologyRoutes } from './apologies/routes';
import { attendanceReportRoutes } from './attendance/report-routes';
import { attendanceRoutes } from './attendance/routes';
import { authRoutes } from './auth/routes';
import { cacheRoutes } from './cache/routes';
import { verificationPages } from './certificates/pages';
import { certificateRoutes } from './certificates/routes';
import { closureRoutes } from './closures/routes';
import { courseRoutes } from './courses/routes';
import { coverRoutes } from './covers/routes';
import { directoryRoutes } from './directory/routes';
import { familyRoutes } from './family/routes';
import { feedbackRoutes } from './feedback/routes';
import { hubRoutes } from './hubs/routes';
import { inboxRoutes } from './inbox/routes';
import { invitationRoutes } from './invitations/routes';
import { mergingRoutes } from './merging/routes';
import { offlineRoutes } from './offline/routes';
import { privacyRoutes } from './privacy/routes';
import { projectPages } from './projects/pages';
import { projectRoutes } from './projects/routes';
import { socketRoutes } from './realtime/routes';
import { recoveryRoutes } from './recovery/routes';
import { reportRoutes } from './reports/routes';
import { rosterRoutes } from './roster/routes';
import { sessionRoutes } from './sessions/routes';
import { staffRoutes } from './staff/routes';
import { studentRoutes } from './students/routes';
import { textRoutes } from './texts/routes';

type Routes = (api: Api, ctx: OpenContext) => void | Promise<void>;

/** Served under /api, to signed-in callers unless a route says `public`. */
export const API_ROUTES: Routes[] = [
  authRoutes,
  accountRoutes,
  socketRoutes,
  cacheRoutes,
  hubRoutes,
  staffRoutes,
  studentRoutes,
  courseRoutes,
  sessionRoutes,
  closureRoutes,
  textRoutes,
  offlineRoutes,
  attendanceRoutes,
  attendanceReportRoutes,
  absenceRoutes,
  apologyRoutes,
  reportRoutes,
  directoryRoutes,
  rosterRoutes,
  certificateRoutes,
  projectRoutes,
  familyRoutes,
  feedbackRoutes,
  invitationRoutes,
  coverRoutes,
  announcementRoutes,
  inboxRoutes,
  privacyRoutes,
  mergingRoutes,
  recoveryRoutes,
];

/** Served at the root, to anyone. */
export const PAGE_ROUTES: Routes[] = [verificationPages, projectPages];
