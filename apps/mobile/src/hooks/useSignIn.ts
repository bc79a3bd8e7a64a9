import { LOCK_MS, RESEND_AFTER_MS } from '@makerspace/domain/auth/limits';
import type { Language } from '@makerspace/domain/people';
import { ApiError } from '@makerspace/sync/api-error';
import { useRef, useState } from 'react';

import { requestCode, verifyCode } from '@/services/auth.service';
import { useLanguageStore } from '@/store/language.store';

import { type Countdown, useCountdown } from './useCountdown';

export interface SignIn {
  /** The number that a code went to. `count` tells one sending from the next. */
  sent: { phone: string; count: number } | null;
  busy: 'send' | 'verify' | null;
  error: ApiError | null;
  resend: Countdown;
  lock: Countdown;
  send: (phone: string) => Promise<void>;
  verify: (code: string) => Promise<void>;
  startOver: () => void;
}

function chosenLanguage(): Language | undefined {
  const { language, unsaved } = useLanguageStore.getState();
  return unsaved ? language : undefined;
}

export interface CodeCalls {
  send: (phone: string) => Promise<unknown>;
  verify: (phone: string, code: string) => Promise<unknown>;
}

const SIGN_IN: CodeCalls = {
  send: (phone) => requestCode(phone, chosenLanguage()),
  verify: (phone, code) => verifyCode(phone, code, chosenLanguage()),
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

  function awaitCode(phone: string, resendAfterMs: number): void {
    setSent((last) => ({ phone, count: (last?.count ?? 0) + 1 }));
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
      // The code that went out a moment ago is still good.
      if (failure.code === 'too_soon') awaitCode(phone, waitMs);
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
