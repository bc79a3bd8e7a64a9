import type { CodeRequest } from '@makerspace/domain/auth/schemas';
import type { Language } from '@makerspace/domain/people';
import { Platform } from 'react-native';

import { api } from './api.service';
import { device } from './device.service';

export function requestCode(body: CodeRequest): Promise<void> {
  return api.call('POST /auth/request-code', { body });
}

export function verifyCode(request: CodeRequest, code: string): Promise<void> {
  const platform = Platform.OS === 'web' ? 'web' : 'phone';
  return device.signIn({ ...request, code, platform });
}

export async function saveLanguage(language: Language): Promise<void> {
  await device.account.setUser(await api.call('PATCH /me', { body: { language } }));
}

export const { signOut } = device;
