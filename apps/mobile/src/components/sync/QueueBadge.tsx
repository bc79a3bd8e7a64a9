import type { Tally } from '@makerspace/sync/kinds/handler';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useUnsynced } from '@/hooks/useUnsynced';
import { space } from '@/theme/layout';

import { STATUS_LOOK } from './status-look';

const ICONS: Record<Tally, IconName> = {
  marks: STATUS_LOOK.waiting.icon,
  notes: 'document-text-outline',
  changes: STATUS_LOOK.waiting.icon,
  uploads: STATUS_LOOK.waiting.icon,
};

/** What is waiting to reach the server. A tap opens the sync screen. */
export function QueueBadge(): ReactElement {
  const { t } = useTranslation();
  const { waiting, needsAttention, hasUnsaved, outcomes } = useUnsynced();
  return (
    <Tappable testID="queue-badge" style={styles.pills} onPress={() => router.push('/sync')}>
      {waiting.map(({ tally, count }) => (
        <Badge key={tally} tone="amber" icon={ICONS[tally]} label={t(`sync.${tally}`, { count })} />
      ))}
      {needsAttention && (
        <Badge {...STATUS_LOOK.attention} label={t('attendance.state.attention')} />
      )}
      {waiting.length === 0 &&
        !needsAttention &&
        (hasUnsaved ? (
          <Badge tone="neutral" icon="create-outline" label={t('attendance.state.unsaved')} />
        ) : (
          <Badge tone="success" icon="cloud-done-outline" label={t('sync.done')} />
        ))}
      {outcomes > 0 && (
        <Badge tone="info" icon="eye-outline" label={t('sync.review', { count: outcomes })} />
      )}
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
});
