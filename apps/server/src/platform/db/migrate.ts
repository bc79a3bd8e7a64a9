import { Migrator } from 'kysely';

import * as people from './migrations/001-people';
import * as timetable from './migrations/002-timetable';
import * as attendance from './migrations/003-attendance';
import * as certificates from './migrations/004-certificates';
import * as projects from './migrations/005-projects';
import * as family from './migrations/006-family';
import * as staff from './migrations/007-staff';
import * as privacy from './migrations/008-privacy';
import * as jobs from './migrations/009-jobs';
import * as publicDetails from './migrations/010-public-details';
import * as movedSessions from './migrations/011-moved-sessions';
import * as projectGroups from './migrations/012-project-groups';
import * as certificateDetails from './migrations/013-certificate-details';
import * as whoeverTurnsUp from './migrations/014-whoever-turns-up';
import * as standingConsents from './migrations/015-standing-consents';
import * as accountHolders from './migrations/016-account-holders';
import * as offlineManifests from './migrations/017-offline-manifests';
import * as term from './migrations/018-term';
import * as recovery from './migrations/019-recovery';
import * as absences from './migrations/021-absences';
import * as spentItems from './migrations/022-spent-items';
import * as codes from './migrations/023-codes';
import type { Database } from './open';

/** A released migration never changes: add another. */
export const MIGRATIONS = {
  '001-people': people,
  '002-timetable': timetable,
  '003-attendance': attendance,
  '004-certificates': certificates,
  '005-projects': projects,
  '006-family': family,
  '007-staff': staff,
  '008-privacy': privacy,
  '009-jobs': jobs,
  '010-public-details': publicDetails,
  '011-moved-sessions': movedSessions,
  '012-project-groups': projectGroups,
  '013-certificate-details': certificateDetails,
  '014-whoever-turns-up': whoeverTurnsUp,
  '015-standing-consents': standingConsents,
  '016-account-holders': accountHolders,
  '017-offline-manifests': offlineManifests,
  '018-term': term,
  '019-recovery': recovery,
  '021-absences': absences,
  '022-spent-items': spentItems,
  '023-codes': codes,
};

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
