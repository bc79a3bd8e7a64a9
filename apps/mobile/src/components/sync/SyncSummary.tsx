import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCanWake } from '@/hooks/useCanWake';
import { useFormat } from '@/hooks/useFormat';
import { useSyncActions } from '@/hooks/useSyncActions';
import { useUnsynced } from '@/hooks/useUnsynced';
import { errorText } from '@/lib/error-text';
import { useOfflineStore } from '@/store/offline.store';
import { useSyncStore } from '@/store/queue.store';

import { EvictionNotice } from './EvictionNotice';
import { STATUS_LOOK } from './status-look';

export function SyncSummary(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unsynced = useUnsynced();
  const { isRunning, error } = useSyncStore();
  const refreshedAt = useOfflineStore((state) => state.refreshedAt);
  const canWake = useCanWake();
  const { retry } = useSyncActions();
  const waiting = unsynced.waiting.map(({ tally, count }) => t(`sync.${tally}`, { count }));

  return (
    <Card>
      <Stack gap="sm" style={styles.state}>
        {waiting.length || unsynced.hasUnsaved ? (
          <IconTile
            round
            size={64}
            {...(waiting.length ? STATUS_LOOK.waiting : STATUS_LOOK.draft)}
          />
        ) : (
          <IconTile round size={64} tone="success" icon="cloud-done-outline" />
        )}
        <Text variant="heading" center aria-live="polite">
          {waiting.join('\n') || t(unsynced.hasUnsaved ? 'attendance.state.draft' : 'sync.done')}
        </Text>
        <Text variant="small" muted center>
          {refreshedAt === null
            ? t('sync.never')
            : t('sync.last', { time: format.dateTime(refreshedAt) })}
        </Text>
        {waiting.length > 0 && (
          <Text variant="small" muted center>
            {t(canWake ? 'sync.safe' : 'sync.openToSend')}
          </Text>
        )}
      </Stack>
      <Notice tone="warning" message={error && errorText(error)} />
      <Button icon="sync" label={t('sync.now')} loading={isRunning} onPress={retry} />
      <EvictionNotice />
    </Card>
  );
}

const styles = StyleSheet.create({ state: { alignItems: 'center' } });
