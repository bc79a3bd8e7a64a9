import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Tappable } from '@/components/ui/Tappable';
import { useUnsynced } from '@/hooks/useUnsynced';
import { space } from '@/theme/layout';

import { STATUS_LOOK } from './status-look';

/** What is waiting to reach the server. A tap opens the sync screen. */
export function QueueBadge(): ReactElement {
  const { t } = useTranslation();
  const { marks, notes, needsAttention, hasUnsaved, outcomes } = useUnsynced();
  return (
    <Tappable testID="queue-badge" style={styles.pills} onPress={() => router.push('/sync')}>
      {marks > 0 && (
        <Badge {...STATUS_LOOK.waiting} label={t('attendance.sync.marks', { count: marks })} />
      )}
      {notes > 0 && (
        <Badge
          tone="amber"
          icon="document-text-outline"
          label={t('attendance.sync.notes', { count: notes })}
        />
      )}
      {needsAttention && (
        <Badge {...STATUS_LOOK.attention} label={t('attendance.state.attention')} />
      )}
      {marks + notes === 0 &&
        !needsAttention &&
        (hasUnsaved ? (
          <Badge tone="neutral" icon="create-outline" label={t('attendance.state.unsaved')} />
        ) : (
          <Badge tone="success" icon="cloud-done-outline" label={t('attendance.sync.done')} />
        ))}
      {outcomes > 0 && (
        <Badge
          tone="info"
          icon="eye-outline"
          label={t('attendance.sync.review', { count: outcomes })}
        />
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
