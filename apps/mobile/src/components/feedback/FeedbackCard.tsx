import type { AttendedSession } from '@makerspace/domain/family/schemas';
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
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme/colors';

import { Opinion } from './Opinion';

interface Props {
  sessions: AttendedSession[];
  onRate: (session: AttendedSession) => void;
}

export function FeedbackCard({ sessions, onRate }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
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
        <ShowMore items={sessions} first={5}>
          {(session) => (
            <Row
              flat
              key={session.id}
              testID="attended-session"
              title={session.courseTitle}
              subtitle={format.day(dayOf(session.startsAt), 'full')}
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
