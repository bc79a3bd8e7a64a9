import type { SignedIn, Verify } from '@makerspace/domain/auth/schemas';
import type { Language } from '@makerspace/domain/people';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { write } from '../../platform/write';
import { issueCode, redeemCode } from './codes';
import { authProblems } from './problems';
import { sendCode } from './sms';
import { issueToken } from './tokens';
import { findUser, readUser } from './users';

/** An unknown number goes through the same steps, but its code is neither sent nor accepted. */
export async function requestCode(ctx: Context, phone: string, language?: Language): Promise<void> {
  const code = await issueCode(ctx, phone, 'sign_in');
  const user = await findUser(ctx, phone);
  if (user) sendCode(ctx, phone, code, language ?? user.language);
}

export function issueOperatorCode(ctx: Context, phone: string): Promise<string> {
  return write(ctx, async (tx) => {
    const user = await findUser(tx, phone);
    if (!user) throw authProblems.unknown_phone();
    await audit(tx, { action: 'code_issued', actorId: null, hubId: null, subjectId: user.id });
    return issueCode(tx, phone, 'operator');
  });
}

export async function signIn(ctx: Context, attempt: Verify): Promise<SignedIn> {
  const { phone, code, language } = attempt;
  const user = await findUser(ctx, phone);
  await redeemCode(ctx, phone, user ? code : 'never right', ['sign_in', 'operator']);
  if (!user) throw authProblems.unknown_phone();
  return write(ctx, async (tx) => {
    if (language)
      await tx.db.updateTable('users').set({ language }).where('id', '=', user.id).execute();
    return { token: await issueToken(tx, user.id, attempt), user: await readUser(tx, user.id) };
  });
}
