import { type Kysely, sql } from 'kysely';

import { ownedBy, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('projectMakers')
    .addColumn('projectId', 'text', ownedBy('projects'))
    .addColumn('studentId', 'text', ownedBy('students'))
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('projectMakers_key', ['projectId', 'studentId'])
    .execute();
  await db.schema
    .createIndex('projectMakers_studentId')
    .on('projectMakers')
    .columns(['studentId'])
    .execute();
  await sql`insert into "projectMakers" ("projectId", "studentId", "position")
    select id, "studentId", 0 from projects`.execute(db);
  await db.schema.dropIndex('projects_studentId').execute();
  await db.schema.alterTable('projects').dropColumn('studentId').execute();

  await db.schema
    .createTable('publicPdfs')
    .addColumn('projectId', 'text', (column) => ownedBy('projects')(column).primaryKey())
    .addColumn('path', 'text')
    .addColumn('bytes', 'integer', required)
    .execute();
  await db.schema
    .createTable('publicPdfPages')
    .addColumn('projectId', 'text', ownedBy('projects'))
    .addColumn('page', 'integer', required)
    .addColumn('path', 'text', required)
    .addPrimaryKeyConstraint('publicPdfPages_key', ['projectId', 'page'])
    .execute();

  await sql`insert into jobs (id, kind, input, "runAt", attempts)
    select 'draw ' || "projectId", 'draw_public_pdf', '{"projectId":"' || "projectId" || '"}', 0, 0
    from "projectFiles" where pdf is not null
    union all
    select 'remove ' || path, 'remove_files', '{"paths":["' || path || '"]}', 0, 0
    from "discardedFiles"`.execute(db);
  await db.schema.dropTable('discardedFiles').execute();
}
