import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { ActRow } from '../../platform/db/tables/recovery';
import { Problem } from '../../platform/http/problem';
import { writeInHub } from '../../platform/write';
import { type ActKind, isGrant, type LoggedAct, subjectOf } from '../acts/act';
import { openAct } from '../acts/log';
import {
  addAgain,
  closeAgain,
  linkAgain,
  noteLostAccount,
  removeAgain,
  signOutAgain,
  unlinkAgain,
} from './access';
import { issueAgain, reprint, revokeAgain } from './certificates';
import { answerAgain, eraseAgain, mergeAgain } from './children';
import { deleteAgain, withdrawAgain } from './pages';
import { findChild, type Step } from './replay-step';

const STEPS: { [Kind in ActKind]: Step<Kind> } = {
  certificate_issued: issueAgain,
  certificate_revoked: revokeAgain,
  child_erased: eraseAgain,
  children_merged: mergeAgain,
  consent_refused: answerAgain,
  consent_given: answerAgain,
  guardian_unlinked: unlinkAgain,
  guardian_linked: linkAgain,
  staff_removed: removeAgain,
  staff_added: addAgain,
  staff_joined: noteLostAccount,
  page_withdrawn: withdrawAgain,
  page_published: async () => 'needless',
  project_deleted: deleteAgain,
  signed_out: signOutAgain,
  account_closed: closeAgain,
};

/** The hub's acts on the same subject, this one included, oldest first. It follows a merge. */
async function historyOf(tx: Context, act: LoggedAct): Promise<ActRow[]> {
  const child = 'studentId' in act ? await findChild(tx, act.studentId) : undefined;
  const subjects = [act, { ...act, ...(child && { studentId: child.id }) }].flatMap(
    (each) => subjectOf(tx.secret, each) ?? [],
  );
  return tx.db
    .selectFrom('acts')
    .selectAll()
    .where('hubId', '=', act.hubId)
    .where('subject', 'in', anyOf(tx.db, subjects))
    .orderBy('at')
    .orderBy('id')
    .execute();
}

/**
 * The last act on a subject holds, whichever device brings it. A grant only ever takes back a
 * replayed withdrawal, so no report gives anyone access that the backup does not.
 */
async function reasonToSkip(tx: Context, act: LoggedAct): Promise<ActRow['outcome']> {
  const history = await historyOf(tx, act);
  const place = history.findIndex(({ id }) => id === act.id);
  const followsReplay = history.slice(0, place).some((it) => !isGrant(it) && it.outcome === 'done');
  if (isGrant(act) && !followsReplay)
    return history.slice(0, place).some((it) => it.outcome === 'waiting') ? 'waiting' : 'needless';
  // Several people answer for one child, so each answer is put in its place among the others.
  if ('answer' in act) return null;
  const last = history.at(-1);
  if (!last || isGrant(last) === isGrant(act)) return null;
  return isGrant(last) && last.replayedIn === null ? 'overruled' : 'needless';
}

function runStep<Kind extends ActKind>(tx: Context, act: LoggedAct<Kind>): ReturnType<Step<Kind>> {
  const step: Step<Kind> = STEPS[act.kind];
  return step({ ...tx, now: () => act.at, isReplay: true }, act);
}

/** Records refer to whoever acted. One whom the backup lacks gets an account with no number. */
async function ensureActor({ db }: Context, { actorId, at }: LoggedAct): Promise<void> {
  if (actorId === null) return;
  await db
    .insertInto('users')
    .values({ id: actorId, language: 'en', createdAt: at })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** Returns whether this call did the act, which another report may be replaying too. */
function commit(ctx: Context, act: LoggedAct): Promise<boolean> {
  return writeInHub(ctx, act.hubId, [], async (tx) => {
    const row = tx.db.updateTable('acts').where('id', '=', act.id);
    const claim = row.set({ replayedIn: tx.epoch }).where('outcome', '=', 'waiting');
    if (!(await claim.returning('id').executeTakeFirst())) return false;
    await ensureActor(tx, act);
    const outcome = (await reasonToSkip(tx, act)) ?? (await runStep(tx, act));
    await row.set({ outcome }).execute();
    return outcome === 'done';
  });
}

/** Printing takes too long to hold the hub's lock. */
async function replay(ctx: Context, act: LoggedAct): Promise<void> {
  if (act.kind !== 'certificate_issued') return void (await commit(ctx, act));
  const printed = await reprint(ctx, act);
  if (!(await commit(ctx, printed))) await ctx.files.remove([printed.certificate.pdfPath]);
}

/**
 * Replays, oldest first, the acts that were handed back and still wait. One that a rule refuses goes
 * on waiting. Any other failure is thrown once the rest are done, so that the device reports again.
 */
export async function replayWaiting(ctx: Context, hubId: string): Promise<void> {
  const waiting = await ctx.db
    .selectFrom('acts')
    .select('sealed')
    .where((eb) => eb.and({ hubId, outcome: 'waiting' }))
    .orderBy('at')
    .orderBy('id')
    .execute();
  const failures: unknown[] = [];
  for (const act of waiting.flatMap(({ sealed }) => openAct(ctx, hubId, sealed ?? '') ?? [])) {
    await replay(ctx, act).catch((err: unknown) => {
      ctx.log.warn({ err, hubId, kind: act.kind }, 'An act could not be replayed');
      if (!(err instanceof Problem && err.statusCode < 500)) failures.push(err);
    });
  }
  if (failures.length > 0) throw failures[0];
}
