import type { PhoneCodeSent } from '@makerspace/domain/account/schemas';
import type { User } from '@makerspace/domain/auth/schemas';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ApiError } from '@/lib/api-error';
import { api } from '@/services/api.service';
import { setUser } from '@/store/session.store';

import { useApiMutation } from './useApi';
import { type SignIn, useSignIn } from './useSignIn';

/** Null removes the address. */
export function useSaveEmail(): UseMutationResult<void, ApiError, string | null> {
  return useApiMutation(async (email: string | null) =>
    setUser(await api.patch<User>('/me', { email })),
  );
}

/** The sign-in's steps, which here prove that the user holds a new number. */
export function usePhoneChange(onChanged: () => void): { steps: SignIn } & PhoneCodeSent {
  const [sent, setSent] = useState<PhoneCodeSent>({});
  const steps = useSignIn({
    async send(phone) {
      setSent(await api.post<PhoneCodeSent>('/me/phone/request-code', { phone }));
    },
    async verify(phone, code) {
      await setUser(await api.put<User>('/me/phone', { phone, code }));
      onChanged();
    },
  });
  return { steps, ...sent };
}
