import type { ChildSession } from '@makerspace/domain/family/schemas';
import { sessionName } from '@makerspace/domain/sessions/name';
import type { Day } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

import { ChildSessionCard } from './ChildSessionCard';
import { SESSION_LOOK, stateName, stateOf } from './session-look';

interface Props {
  studentId: string;
  day: Day;
  sessions: ChildSession[];
  now: number;
}

export function DayDetail({ studentId, day, sessions, now }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View testID="day-detail" aria-live="polite">
      <Section title={format.day(day, 'full')}>
        {sessions.length === 0 && (
          <Card>
            <Text variant="small" muted>
              {t('family.calendar.noSessions')}
            </Text>
          </Card>
        )}
        {sessions.map((session) => {
          const state = stateOf(session, now);
          const { icon, tone } = SESSION_LOOK[state];
          return (
            <ChildSessionCard
              key={session.id}
              session={session}
              studentId={studentId}
              icon={icon}
              tone={tone}
              title={sessionName(session)}
              subtitle={format.timeRange(session.startsAt, session.endsAt)}
            >
              {state !== 'cancelled' && <Badge tone={tone} label={stateName(state)} />}
            </ChildSessionCard>
          );
        })}
      </Section>
    </View>
  );
}
