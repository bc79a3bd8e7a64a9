import { type Kysely, sql } from 'kysely';

/** Marks the answers that no longer stood, by the rule under which they were given. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('consents').addColumn('endedBy', 'text').execute();

  const guardians = sql`(
    select "userId" from guardianships where "studentId" = consents."studentId")`;
  const isReplaced = sql`later.purpose = consents.purpose and later.method = consents.method
    and (later.method = 'paper' or later."recordedBy" = consents."recordedBy")`;
  const isLifted = sql`later.purpose = consents.purpose
    and consents.granted = 0 and later.granted = 1
    and (consents.method = 'paper' or consents."recordedBy" not in ${guardians})
    and (later.method = 'paper' or later."recordedBy" in ${guardians})`;
  const isWithdrawn = sql`later.purpose = 'taking_part'
    and consents.granted = 1 and later.granted = 0
    and (consents.purpose = 'public_projects' or later.method = 'paper')`;
  await sql`update consents set "endedBy" = (
    select min(later.id) from consents as later
    where later."studentId" = consents."studentId" and later.id > consents.id
      and ((${isReplaced}) or (${isLifted}) or (${isWithdrawn})))`.execute(db);

  // A refusal on paper used to take pages down through a row of this kind.
  await sql`update consents set "endedBy" = id
    where purpose = 'public_projects' and method = 'paper'`.execute(db);
}
