import { HOLD_REASONS, REJECT_REASONS } from '@makerspace/domain/attendance/marks';
import { ApiError } from '@makerspace/sync/api-error';
import { findSession } from '@makerspace/sync/offline-data';
import { latestOnly } from '@makerspace/sync/queue-items';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSyncActions } from '@/hooks/useSyncActions';
import type { SyncGroup } from '@/hooks/useSyncGroups';
import { errorText } from '@/lib/error-text';
import { useOfflineStore } from '@/store/offline.store';

import { QueuedItemLine } from './QueuedItemLine';
import { STATUS_LOOK } from './status-look';

const FIRST_LINES = 3;

export function SyncGroupCard({ group }: { group: SyncGroup }): ReactElement {
  const { status, sessionId, reason, attempts, items, winners } = group;
  const { t } = useTranslation();
  const format = useFormat();
  const { retry, discard, dismiss } = useSyncActions();
  const session = useOfflineStore((state) => findSession(state, sessionId));
  const [isWhole, setWhole] = useState(false);
  const latest = latestOnly(items);
  const ids = items.map(({ id }) => id);

  function explanation(): string | undefined {
    if (status === 'superseded') return t('attendance.sync.lost');
    const known = [...HOLD_REASONS, ...REJECT_REASONS].find((code) => code === reason);
    if (known) return t(`attendance.reasons.${known}`);
    return reason && errorText(new ApiError(reason));
  }

  return (
    <Card testID={`sync-${status}`}>
      <Stack gap="xs">
        <Text variant="strong">{session?.courseTitle ?? t('attendance.session.unknown')}</Text>
        {session && (
          <Text variant="caption" muted>
            {format.dateTime(session.startsAt)}
          </Text>
        )}
      </Stack>
      <Notice
        {...STATUS_LOOK[status]}
        title={attempts ? t('attendance.sync.attempts', { count: attempts }) : undefined}
        message={explanation()}
      />
      {(isWhole ? latest : latest.slice(0, FIRST_LINES)).map((item) => (
        <QueuedItemLine key={item.id} item={item} winner={winners[item.id]} />
      ))}
      {!isWhole && latest.length > FIRST_LINES && (
        <Button
          variant="ghost"
          label={`${t('common.seeAll')} (${latest.length})`}
          onPress={() => setWhole(true)}
        />
      )}
      <Inline>
        {status === 'attention' ? (
          <Button grow variant="secondary" label={t('common.retry')} onPress={retry} />
        ) : (
          session && (
            <Button
              grow
              variant="secondary"
              label={t('attendance.sync.open')}
              onPress={() => router.push(`/session/${sessionId}`)}
            />
          )
        )}
        {status === 'held' || status === 'superseded' ? (
          <Button
            grow
            variant="outline"
            label={t('attendance.sync.dismiss')}
            onPress={() => dismiss(ids)}
          />
        ) : (
          <Button
            grow
            variant={status === 'attention' ? 'danger' : 'ghost'}
            label={t('attendance.sync.discard')}
            onPress={() => discard(ids, latest.length)}
          />
        )}
      </Inline>
    </Card>
  );
}
