import { DRAWINGS } from './drawings';
import { toAvatarKey } from './keys';

/** A complete square SVG with its own background, safe to crop to a circle. */
export function avatarSvg(key: string): string {
  const [background, ...parts] = DRAWINGS[toAvatarKey(key)];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64"><rect width="64" height="64" fill="${background}"/>${parts.join('')}</svg>`;
}
