import type { Tally } from '@makerspace/sync/kinds/handler';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useUnsynced } from '@/hooks/useUnsynced';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/layout';

import { STATUS_LOOK } from './status-look';

const ICONS: Record<Tally, IconName> = {
  marks: STATUS_LOOK.waiting.icon,
  notes: 'document-text-outline',
  changes: STATUS_LOOK.waiting.icon,
  uploads: STATUS_LOOK.waiting.icon,
};

/** A space of no width, which keeps a pill as tall as its neighbours. */
const NO_WORDS = '\u200b';

interface Pill {
  tone: Tone;
  icon: IconName;
  label: string;
  count?: number;
}

/**
 * What is waiting to reach the server. A tap opens the sync screen. Above a register it is
 * `compact`, since a badge that grew would move the children from under a finger.
 */
export function QueueBadge({ compact = false }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { waiting, needsAttention, hasUnsaved, outcomes } = useUnsynced();
  const pills = waiting.map(({ tally, count }): Pill => ({
    tone: 'amber',
    icon: ICONS[tally],
    label: t(`sync.${tally}`, { count }),
    count,
  }));
  if (needsAttention)
    pills.push({ ...STATUS_LOOK.attention, label: t('attendance.state.attention') });
  if (!pills.length && hasUnsaved)
    pills.push({ tone: 'neutral', icon: 'create-outline', label: t('attendance.state.unsaved') });
  if (!pills.length && !(compact && outcomes))
    pills.push({ tone: 'success', icon: 'cloud-done-outline', label: t('sync.done') });
  if (outcomes)
    pills.push({ tone: 'info', icon: 'eye-outline', label: t('sync.review', { count: outcomes }) });
  const isTerse = compact && pills.length > 2;
  return (
    <Tappable
      testID="queue-badge"
      aria-label={pills.map(({ label }) => label).join(', ')}
      style={[styles.pills, compact && styles.compact]}
      onPress={() => router.push('/sync')}
    >
      {pills.map(({ label, count, ...look }, index) => (
        <Badge key={label} {...look} label={isTerse ? String(index ? NO_WORDS : count) : label} />
      ))}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
  },
  compact: { gap: 1, paddingVertical: 0 },
});
