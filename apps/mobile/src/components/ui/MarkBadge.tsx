import type { Mark } from '@makerspace/domain/attendance/marks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/theme/colors';

import { Badge } from './Badge';
import type { IconName } from './Icon';

/** Each mark has a symbol as well as a colour, so that it never rests on colour alone. */
export const MARK_LOOK: Record<Mark, { tone: Tone; icon: IconName }> = {
  present: { tone: 'success', icon: 'checkmark' },
  late: { tone: 'warning', icon: 'time-outline' },
  absent: { tone: 'danger', icon: 'close' },
  excused: { tone: 'info', icon: 'remove' },
};

export function MarkBadge({ mark }: { mark: Mark | null }): ReactElement {
  const { t } = useTranslation();
  if (mark === null) return <Badge label={t('common.marks.none')} tone="neutral" />;
  return <Badge label={t(`common.marks.${mark}`)} {...MARK_LOOK[mark]} />;
}
