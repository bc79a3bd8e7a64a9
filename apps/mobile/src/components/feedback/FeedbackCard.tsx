import type { AttendedSession, Child, ChildSession } from '@makerspace/domain/family/schemas';
import { wasAttended } from '@makerspace/domain/feedback/rules';
import { sessionName } from '@makerspace/domain/sessions/name';
import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Empty } from '@/components/ui/Empty';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { useChildCalendar } from '@/hooks/useChildRecords';
import { useFormat } from '@/hooks/useFormat';
import { LATEST_ATTENDED } from '@/hooks/useSelectedChild';
import { colors } from '@/theme/colors';

import { Opinion } from './Opinion';

interface Props {
  child: Child;
  onRate: (session: AttendedSession) => void;
}

/** Whether a session was attended before those that came with the home screen. */
function isEarlier(session: ChildSession, latest: AttendedSession[]): boolean {
  const oldest = latest.at(-1);
  if (!oldest || latest.some(({ id }) => id === session.id)) return false;
  return wasAttended(session, Date.parse(oldest.startsAt));
}

export function FeedbackCard({ child, onRate }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const calendar = useChildCalendar(child.id);
  const earlier =
    calendar.data?.items.filter((session) => isEarlier(session, child.attended)) ?? [];
  const sessions = [...child.attended, ...earlier];
  const isWhole = sessions.length >= child.attendedCount;
  return (
    <Section title={t('family.rating.title')}>
      <Card flush testID="feedback-card">
        {sessions.length === 0 && (
          <Empty
            compact
            icon="star-outline"
            title={t('family.rating.empty')}
            message={t('family.rating.emptyHint')}
          />
        )}
        <ShowMore items={sessions} first={LATEST_ATTENDED} pages={isWhole ? undefined : calendar}>
          {(session) => (
            <Row
              flat
              key={session.id}
              testID="attended-session"
              title={sessionName(session)}
              subtitle={`${format.day(dayOf(session.startsAt), 'full')} · ${format.time(session.startsAt)}`}
              onPress={() => onRate(session)}
              style={session !== sessions[0] && styles.divided}
            >
              {session.feedback ? (
                <Opinion stars={session.feedback.stars} text={session.feedback.note} />
              ) : (
                <Text variant="label" color={colors.primary}>
                  {t('family.rating.rate')}
                </Text>
              )}
            </Row>
          )}
        </ShowMore>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ divided: { borderTopWidth: 1, borderTopColor: colors.well } });
