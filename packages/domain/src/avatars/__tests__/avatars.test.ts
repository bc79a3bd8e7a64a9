import sharp from 'sharp';
import { expect, test } from 'vitest';

import { LANGUAGES } from '../../people';
import { AVATAR_KEYS } from '../keys';
import { avatarName } from '../names';
import { avatarSvg } from '../svg';

test('every avatar draws, and no two look alike even when tiny', async () => {
  const tiny = await Promise.all(
    AVATAR_KEYS.map((key) =>
      sharp(Buffer.from(avatarSvg(key)))
        .resize(8)
        .removeAlpha()
        .raw()
        .toBuffer(),
    ),
  );
  const distances = tiny.flatMap((a, index) =>
    tiny
      .slice(0, index)
      .map((b) => a.reduce((sum, value, at) => sum + Math.abs(value - b[at]!), 0) / a.length),
  );
  expect(Math.min(...distances)).toBeGreaterThan(12);
});

test.each(LANGUAGES)('each has a name of its own in %s', (language) => {
  expect(new Set(AVATAR_KEYS.map((key) => avatarName(key, language))).size).toBe(
    AVATAR_KEYS.length,
  );
});

test('an unknown key gets the first avatar, and never reaches the drawing', () => {
  for (const key of ['constructor', '"><b>'])
    expect(avatarSvg(key)).toBe(avatarSvg(AVATAR_KEYS[0]));
});
