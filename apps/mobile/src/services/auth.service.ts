import type { Language } from '@makerspace/domain/people';
import { Platform } from 'react-native';

import { api } from './api.service';
import { device } from './device.service';

export function requestCode(phone: string, language?: Language): Promise<void> {
  return api.call('POST /auth/request-code', { body: { phone, language } });
}

export function verifyCode(phone: string, code: string, language?: Language): Promise<void> {
  const platform = Platform.OS === 'web' ? 'web' : 'phone';
  return device.signIn({ phone, code, language, platform });
}

export async function saveLanguage(language: Language): Promise<void> {
  await device.account.setUser(await api.call('PATCH /me', { body: { language } }));
}

export const { signOut } = device;
