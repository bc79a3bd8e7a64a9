import { sessionName } from '@makerspace/domain/sessions/name';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { dayOf } from '@makerspace/domain/time';
import { findSession } from '@makerspace/sync/offline-data';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SessionBadges } from '@/components/sessions/SessionBadges';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Inline } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/useFormat';
import { useMarkedCount } from '@/hooks/useMarkedCount';
import { useNow } from '@/hooks/useNow';
import { useOfflineStore } from '@/store/offline.store';
import { space } from '@/theme/layout';

interface Props {
  session: SessionSummary;
  /** For a list that spans several days. */
  showDay?: boolean;
  /** Called before the register opens, to close a sheet that the row is in. */
  onOpen?: () => void;
}

/** A session with the state of its register, which a tap opens. */
export function SessionRow({ session, showDay = false, onOpen }: Props): ReactElement {
  const { id, startsAt, endsAt, status } = session;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const roster = useOfflineStore((state) => findSession(state, id)?.roster);
  const hubName = useOfflineStore(({ hubs }) =>
    hubs.length > 1 ? hubs.find(({ hub }) => hub.id === session.hubId)?.hub.name : undefined,
  );
  const marked = useMarkedCount()(id);

  const total = roster?.length ?? 0;
  const isCancelled = status === 'cancelled';
  const isTaken = total > 0 && marked === total;
  const isUnderWay = !isCancelled && Date.parse(startsAt) <= now && now < Date.parse(endsAt);
  const isDue = !isCancelled && total > 0 && (marked > 0 || dayOf(startsAt) <= dayOf(now));
  const when = (showDay ? format.dateTimeRange : format.timeRange)(startsAt, endsAt);

  return (
    <Row
      testID="session-row"
      title={sessionName(session)}
      subtitle={[when, hubName].filter(Boolean).join(' · ')}
      icon={isCancelled ? 'close-circle-outline' : isTaken ? 'checkmark-done' : 'construct-outline'}
      tone={isCancelled ? 'neutral' : isTaken ? 'success' : 'brand'}
      onPress={() => {
        onOpen?.();
        router.push(`/session/${id}`);
      }}
    >
      <Inline gap="xs" style={styles.badges}>
        {isUnderWay && <Badge label={t('attendance.session.now')} />}
        <SessionBadges {...session} />
        {isDue && isTaken && <Badge tone="success" label={t('attendance.session.taken')} />}
        {isDue && !isTaken && (
          <Badge
            tone={Date.parse(endsAt) < now ? 'warning' : 'neutral'}
            label={t('attendance.session.marked', { marked, total })}
          />
        )}
        {!isDue && !isCancelled && roster && (
          <Badge tone="neutral" label={t('attendance.session.students', { count: total })} />
        )}
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: space.xs } });
