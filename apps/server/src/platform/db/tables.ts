import type { AttendanceTables } from './tables/attendance';
import type { CertificateTables } from './tables/certificates';
import type { FamilyTables } from './tables/family';
import type { JobTables } from './tables/jobs';
import type { OfflineTables } from './tables/offline';
import type { PeopleTables } from './tables/people';
import type { PrivacyTables } from './tables/privacy';
import type { ProjectTables } from './tables/projects';
import type { RecoveryTables } from './tables/recovery';
import type { StaffTables } from './tables/staff';
import type { TextTables } from './tables/texts';
import type { TimetableTables } from './tables/timetable';

export interface Tables
  extends
    PeopleTables,
    TimetableTables,
    AttendanceTables,
    OfflineTables,
    CertificateTables,
    ProjectTables,
    FamilyTables,
    StaffTables,
    TextTables,
    PrivacyTables,
    RecoveryTables,
    JobTables {}
