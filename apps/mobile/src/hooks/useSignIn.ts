import { LOCK_MS, RESEND_AFTER_MS } from '@makerspace/domain/auth/limits';
import type { CodeRequest } from '@makerspace/domain/auth/schemas';
import { ApiError } from '@makerspace/sync/api-error';
import { useRef, useState } from 'react';

import { requestCode, verifyCode } from '@/services/auth.service';
import { useLanguageStore } from '@/store/language.store';

import { type Countdown, useCountdown } from './useCountdown';

/** Refusals to text a code, after which one from the operator still works. */
const NO_TEXT = ['no_sms', 'number_capped', 'codes_capped'] as const;
type NoText = (typeof NO_TEXT)[number];

export interface SignIn {
  /** The number whose code is awaited. `count` tells one request from the next. */
  sent: { phone: string; count: number; noText?: NoText } | null;
  busy: 'send' | 'verify' | null;
  error: ApiError | null;
  resend: Countdown;
  lock: Countdown;
  send: (phone: string) => Promise<void>;
  verify: (code: string) => Promise<void>;
  startOver: () => void;
}

function requestFor(phone: string): CodeRequest {
  const { language, unsaved } = useLanguageStore.getState();
  return { phone, language: unsaved ? language : undefined, shownLanguage: language };
}

export interface CodeCalls {
  send: (phone: string) => Promise<unknown>;
  verify: (phone: string, code: string) => Promise<unknown>;
}

const SIGN_IN: CodeCalls = {
  send: (phone) => requestCode(requestFor(phone)),
  verify: (phone, code) => verifyCode(requestFor(phone), code),
};

/** Proves a phone number by a code: to sign in, or with other `calls`, to change the number. */
export function useSignIn(calls = SIGN_IN): SignIn {
  const [sent, setSent] = useState<SignIn['sent']>(null);
  const [busy, setBusy] = useState<SignIn['busy']>(null);
  const [error, setError] = useState<ApiError | null>(null);
  const resend = useCountdown();
  const lock = useCountdown();
  // A code that submits itself and a tap on the button must not spend two attempts.
  const working = useRef(false);

  function awaitCode(phone: string, resendAfterMs: number, noText?: NoText): void {
    setSent((last) => ({ phone, count: (last?.count ?? 0) + 1, noText }));
    resend.start(resendAfterMs);
  }

  async function attempt(
    step: SignIn['busy'],
    phone: string,
    call: () => Promise<unknown>,
  ): Promise<void> {
    if (working.current) return;
    working.current = true;
    setBusy(step);
    setError(null);
    try {
      await call();
      lock.start(0);
    } catch (thrown) {
      const failure = thrown instanceof ApiError ? thrown : new ApiError('unknown');
      const waitMs = (failure.problem.retryAfterSeconds ?? 0) * 1000;
      const noText = NO_TEXT.find((code) => code === failure.code);
      // The code that went out a moment ago is still good.
      if (failure.code === 'too_soon') awaitCode(phone, waitMs);
      else if (noText) awaitCode(phone, 0, noText);
      else if (failure.code === 'locked') lock.start(waitMs || LOCK_MS);
      else setError(failure);
    }
    working.current = false;
    setBusy(null);
  }

  return {
    sent,
    busy,
    error,
    resend,
    lock,
    send: (phone) =>
      attempt('send', phone, async () => {
        await calls.send(phone);
        awaitCode(phone, RESEND_AFTER_MS);
      }),
    verify: async (code) => {
      if (sent) await attempt('verify', sent.phone, () => calls.verify(sent.phone, code));
    },
    startOver: () => {
      setSent(null);
      setError(null);
      lock.start(0);
    },
  };
}
