import type { PhoneCodeSent } from '@makerspace/domain/account/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/services/api.service';
import { setUser } from '@/store/session.store';

import { useApiMutation } from './useApi';
import { type SignIn, useSignIn } from './useSignIn';

/** Null removes the address. */
export function useSaveEmail(): UseMutationResult<void, ApiError, string | null> {
  return useApiMutation(async (email: string | null) =>
    setUser(await api.call('PATCH /me', { body: { email } })),
  );
}

/** The sign-in's steps, which here prove that the user holds a new number. */
export function usePhoneChange(onChanged: () => void): { steps: SignIn } & PhoneCodeSent {
  const [sent, setSent] = useState<PhoneCodeSent>({});
  const steps = useSignIn({
    async send(phone) {
      setSent(await api.call('POST /me/phone/request-code', { body: { phone } }));
    },
    async verify(phone, code) {
      await setUser(await api.call('PUT /me/phone', { body: { phone, code } }));
      onChanged();
    },
  });
  return { steps, ...sent };
}
