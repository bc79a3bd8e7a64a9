import type { User } from '@makerspace/domain/auth/schemas';
import type { Language } from '@makerspace/domain/people';
import { Platform } from 'react-native';

import { api } from './api.service';
import { device } from './device.service';

export function requestCode(phone: string, language?: Language): Promise<void> {
  return api.post('/auth/request-code', { phone, language });
}

export function verifyCode(phone: string, code: string, language?: Language): Promise<void> {
  const platform = Platform.OS === 'web' ? 'web' : 'phone';
  return device.signIn({ phone, code, language, platform });
}

export async function saveLanguage(language: Language): Promise<void> {
  await device.account.setUser(await api.patch<User>('/me', { language }));
}

export const { signOut } = device;
