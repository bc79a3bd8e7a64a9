import { avatarName } from '@makerspace/domain/avatars/names';
import { avatarSvg } from '@makerspace/domain/avatars/svg';
import type { Language } from '@makerspace/domain/people';
import type { VNode } from 'preact';

/** The markup is one of our own drawings, whatever the key. */
export function Avatar({ avatarKey, language }: { avatarKey: string; language: Language }): VNode {
  return (
    <span
      class="avatar"
      role="img"
      aria-label={avatarName(avatarKey, language)}
      dangerouslySetInnerHTML={{ __html: avatarSvg(avatarKey) }}
    />
  );
}
