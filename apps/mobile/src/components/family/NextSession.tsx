import { sessionName } from '@makerspace/domain/sessions/name';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { DAY_MS, dayOf, instantOn } from '@makerspace/domain/time';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

import { SessionFlags } from './SessionFlags';

function howSoon(startsAt: string, now: number): string {
  if (Date.parse(startsAt) <= now) return t('family.next.now');
  const days = (instantOn(dayOf(startsAt)) - instantOn(dayOf(now))) / DAY_MS;
  if (days === 0) return t('common.today');
  return days === 1 ? t('family.next.tomorrow') : t('family.next.inDays', { days });
}

/** The next session that will take place, after any cancelled ones that a family might expect. */
export function NextSession({ upcoming }: { upcoming: SessionSummary[] }): ReactElement {
  const format = useFormat();
  const now = useNow();
  const ahead = upcoming.filter((session) => Date.parse(session.endsAt) > now);
  const next = ahead.find((session) => session.status !== 'cancelled');
  const shown = ahead.slice(0, next ? ahead.indexOf(next) + 1 : 1);
  return (
    <Section title={t('family.next.title')}>
      {shown.length === 0 && (
        <Row
          icon="calendar-outline"
          tone="neutral"
          title={t('family.next.none')}
          subtitle={t('family.next.noneHint')}
        />
      )}
      {shown.map((session) => (
        <Row
          key={session.id}
          testID="next-session"
          icon={session === next ? 'calendar-outline' : 'ban-outline'}
          tone={session === next ? 'brand' : 'neutral'}
          title={sessionName(session)}
          subtitle={format.dateTimeRange(session.startsAt, session.endsAt)}
          onPress={() => router.navigate(`/attendance?day=${dayOf(session.startsAt)}`)}
        >
          <SessionFlags session={session}>
            {session === next && <Badge label={howSoon(session.startsAt, now)} />}
          </SessionFlags>
        </Row>
      ))}
    </Section>
  );
}
