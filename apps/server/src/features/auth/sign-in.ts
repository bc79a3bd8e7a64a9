import type { CodeRequest, SignedIn, Verify } from '@makerspace/domain/auth/schemas';
import type { Language } from '@makerspace/domain/people';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import type { UserRow } from '../../platform/db/tables/people';
import { write } from '../../platform/write';
import { issueCode, redeemCode } from './codes';
import { admitRequest } from './limits';
import { authProblems } from './problems';
import { sendCode } from './sms';
import { issueToken } from './tokens';
import { findUser, readUser } from './users';

/** A language from before the account was last vacated may be a former holder's. */
function languageFor(user: UserRow, { language, shownLanguage }: CodeRequest): Language {
  const hasOwn = (user.languageSetAt ?? 0) > (user.vacatedAt ?? 0);
  return language ?? (hasOwn ? user.language : (shownLanguage ?? user.language));
}

/** An unknown number goes through the same steps, but its code is neither sent nor accepted. */
export async function requestCode(ctx: Context, request: CodeRequest): Promise<void> {
  const { phone } = request;
  const user = await findUser(ctx, phone);
  const code = await write(ctx, async (tx) => {
    await admitRequest(tx, phone, { isTexted: user !== undefined });
    // With no gateway, a code could only be guessed.
    return tx.config.SMS_URL && issueCode(tx, phone, 'sign_in');
  });
  // Waiting for the gateway would let a reply's timing show that the number is known.
  if (user && code) void sendCode(ctx, phone, code, languageFor(user, request));
}

/** With `newNumber`, the code lets a signed-in account move to that number, and signs nobody in. */
export function issueOperatorCode(
  ctx: Context,
  phone: string,
  { newNumber = false } = {},
): Promise<string> {
  return write(ctx, async (tx) => {
    const user = await findUser(tx, phone);
    if (!user && !newNumber) throw authProblems.unknown_phone();
    await audit(tx, { action: 'code_issued', actorId: null, hubId: null, subjectId: user?.id });
    return issueCode(tx, phone, newNumber ? 'change_phone' : 'sign_in');
  });
}

export async function signIn(ctx: Context, attempt: Verify): Promise<SignedIn> {
  const { phone } = attempt;
  const user = await findUser(ctx, phone);
  const code = user ? attempt.code : 'never right';
  return redeemCode(ctx, { phone, code, purpose: 'sign_in' }, async (tx) => {
    if (!user) throw authProblems.unknown_phone();
    await tx.db
      .updateTable('users')
      .set({ language: languageFor(user, attempt), languageSetAt: tx.now() })
      .where('id', '=', user.id)
      .execute();
    return { token: await issueToken(tx, user.id, attempt), user: await readUser(tx, user.id) };
  });
}
