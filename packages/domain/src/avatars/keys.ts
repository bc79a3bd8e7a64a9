export const AVATAR_KEYS = [
  'elephant',
  'leopard',
  'peacock',
  'turtle',
  'whale',
  'owl',
  'butterfly',
  'frog',
  'fish',
  'crab',
  'bee',
  'parrot',
  'robot',
  'rocket',
  'bulb',
  'gear',
  'magnet',
  'flask',
  'kite',
  'tuktuk',
  'boat',
  'lotus',
  'palm',
  'planet',
] as const;
export type AvatarKey = (typeof AVATAR_KEYS)[number];

/** A stored key as one that this version can draw. An unknown key gets the first avatar. */
export function toAvatarKey(key: string): AvatarKey {
  return AVATAR_KEYS.find((known) => known === key) ?? AVATAR_KEYS[0];
}
