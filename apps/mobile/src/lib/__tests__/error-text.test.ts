import { ApiError } from '@makerspace/sync/api-error';

import { errorText } from '../error-text';
import { i18next, loadLanguage } from '../i18n';

afterEach(() => i18next.changeLanguage('en'));

test('a failure is explained by its code, in the chosen language', async () => {
  const error = new ApiError({ code: 'wrong_code', message: 'For developers', lng: 'en' }, 401);
  expect(errorText(error)).toBe('That code is wrong or has expired.');
  await loadLanguage('ta');
  await i18next.changeLanguage('ta');
  expect(errorText(error)).toBe('குறியீடு பிழை அல்லது காலாவதியானது.');
});

test.each([new Error('SQLITE_BUSY'), new ApiError('constructor'), 'text', undefined])(
  'anything else gets the general wording: %p',
  (thrown) => expect(errorText(thrown)).toBe('Something went wrong. Try again.'),
);

test('a missing key falls back to English', async () => {
  i18next.addResourceBundle('si', 'translation', { common: { save: 'සුරකින්න' } });
  await i18next.changeLanguage('si');
  expect([i18next.t('common.save'), i18next.t('common.close')]).toEqual(['සුරකින්න', 'Close']);
});
