import { HOLD_REASONS, REJECT_REASONS } from '@makerspace/domain/attendance/marks';
import { ApiError } from '@makerspace/sync/api-error';
import { isMovable, type MovableItem } from '@makerspace/sync/moving';
import { idsOf, isForReview, latestOnly } from '@makerspace/sync/queue-items';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Inline } from '@/components/ui/Stack';
import { useSyncActions } from '@/hooks/useSyncActions';
import type { SyncGroup } from '@/hooks/useSyncGroups';
import { errorText } from '@/lib/error-text';

import { viewOf } from './item-views';
import { QueuedItemLine } from './QueuedItemLine';
import { STATUS_LOOK } from './status-look';

const FIRST_LINES = 3;
const NO_SESSION: unknown[] = ['unknown_session', 'unknown_course'];

interface Props {
  group: SyncGroup;
  onMove: (item: MovableItem) => void;
}

export function SyncGroupCard({ group, onMove }: Props): ReactElement {
  const { status, reason, failure, items, results } = group;
  const { t } = useTranslation();
  const { retry, discard, dismiss } = useSyncActions();
  const [isWhole, setWhole] = useState(false);
  const stranded = NO_SESSION.includes(reason) ? items.find(isMovable) : undefined;
  const latest = latestOnly(items);
  const ids = idsOf(items);
  const { Heading, Open } = viewOf(items[0]);
  const result = results[items[0].id];
  const attempts = failure?.rejected ? 0 : failure?.attempts;

  function explanation(): string | undefined {
    if (status === 'superseded') return t('sync.lost');
    if (status === 'accepted' || status === 'declined') return t(`attendance.lock.${status}`);
    if (reason === 'blocked') return t('sync.blocked');
    const known = [...HOLD_REASONS, ...REJECT_REASONS].find((code) => code === reason);
    if (known && failure?.rejected && items[0].resent)
      return `${t('sync.restored')} ${t(`attendance.reasons.${known}`)}`;
    if (known) return t(`attendance.reasons.${known}`);
    return reason && errorText(new ApiError(failure?.problem ?? reason));
  }

  return (
    <Card testID={`sync-${status}`}>
      <Heading item={items[0]} />
      <Notice
        {...STATUS_LOOK[status]}
        title={attempts ? t('sync.attempts', { count: attempts }) : undefined}
        message={explanation()}
      />
      {(isWhole ? latest : latest.slice(0, FIRST_LINES)).map((item) => (
        <QueuedItemLine key={item.id} item={item} result={results[item.id]} />
      ))}
      {!isWhole && latest.length > FIRST_LINES && (
        <Button
          variant="ghost"
          label={`${t('common.seeAll')} (${latest.length})`}
          onPress={() => setWhole(true)}
        />
      )}
      {stranded && <Button label={t('sync.move')} onPress={() => onMove(stranded)} />}
      <Inline>
        {status === 'attention' ? (
          <Button grow variant="secondary" label={t('common.retry')} onPress={retry} />
        ) : (
          Open && <Open item={items[0]} />
        )}
        {result && isForReview(result) && (
          <Button grow variant="outline" label={t('sync.dismiss')} onPress={() => dismiss(ids)} />
        )}
        {!result && (
          <Button
            grow
            variant={status === 'attention' ? 'danger' : 'ghost'}
            label={t('sync.discard')}
            onPress={() => discard(ids)}
          />
        )}
      </Inline>
    </Card>
  );
}
