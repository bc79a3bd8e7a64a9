import { ApiError, errorCode } from '@makerspace/sync/api-error';

import { bundle as en } from '@/locales/en';

import { i18next } from './i18n';

/** Any feature's bundle may explain a code under `errors`. The shared wording comes first. */
const KEYS = new Map(
  [...Object.entries(en), ['common', en.common] as const].flatMap(([feature, texts]) =>
    Object.keys(('errors' in texts && texts.errors) || {}).map(
      (code) => [code, `${feature}.errors.${code}`] as const,
    ),
  ),
);

/** Whatever was thrown, in the user's language. The problem's details fill `{{placeholders}}`. */
export function errorText(error: unknown): string {
  return i18next.t(KEYS.get(errorCode(error)) ?? 'common.errors.unknown', {
    defaultValue: '',
    replace: error instanceof ApiError ? error.problem : {},
  });
}
