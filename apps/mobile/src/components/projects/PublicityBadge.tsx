import { type Publicity, publicityOf } from '@makerspace/domain/projects/publicity';
import type { Project } from '@makerspace/domain/projects/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

const PUBLICITY_LOOK: Record<Publicity, { tone: Tone; icon: IconName }> = {
  private: { tone: 'neutral', icon: 'lock-closed' },
  waiting: { tone: 'warning', icon: 'hourglass' },
  group: { tone: 'warning', icon: 'hourglass' },
  refused: { tone: 'neutral', icon: 'eye-off' },
  live: { tone: 'success', icon: 'globe-outline' },
};

export function PublicityBadge({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const publicity = publicityOf(project);
  return <Badge label={t(`projects.publicity.${publicity}`)} {...PUBLICITY_LOOK[publicity]} />;
}
