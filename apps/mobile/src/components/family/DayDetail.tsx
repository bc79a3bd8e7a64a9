import type { ChildSession } from '@makerspace/domain/family/schemas';
import { sessionName } from '@makerspace/domain/sessions/name';
import type { Day } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

import { SESSION_LOOK, stateName, stateOf } from './session-look';
import { SessionFlags } from './SessionFlags';

interface Props {
  day: Day;
  sessions: ChildSession[];
  now: number;
}

export function DayDetail({ day, sessions, now }: Props): ReactElement {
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
            <Row
              key={session.id}
              icon={icon}
              tone={tone}
              title={sessionName(session)}
              subtitle={format.timeRange(session.startsAt, session.endsAt)}
            >
              <SessionFlags session={session}>
                {state !== 'cancelled' && <Badge tone={tone} label={stateName(state)} />}
              </SessionFlags>
            </Row>
          );
        })}
      </Section>
    </View>
  );
}
