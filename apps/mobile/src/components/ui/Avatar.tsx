import { avatarName } from '@makerspace/domain/avatars/names';
import { avatarSvg } from '@makerspace/domain/avatars/svg';
import type { ReactElement } from 'react';

import { useLanguage } from '@/hooks/useLanguage';

import { Drawing } from './Drawing';

interface Props {
  avatarKey: string;
  size?: number;
  /** Announces the avatar's name. Beside a student's ID it is only decoration. */
  named?: boolean;
}

export function Avatar({ avatarKey, size = 40, named = false }: Props): ReactElement {
  const language = useLanguage();
  const label = named ? avatarName(avatarKey, language) : undefined;
  return <Drawing svg={avatarSvg(avatarKey)} size={size} round label={label} />;
}
