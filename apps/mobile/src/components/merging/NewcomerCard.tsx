import type { Newcomer } from '@makerspace/domain/merging/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MarkBadge } from '@/components/ui/MarkBadge';
import { Row } from '@/components/ui/Row';
import { ShowMore } from '@/components/ui/ShowMore';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/layout';

interface Props extends Newcomer {
  onAdmit: () => void;
  onMerge: () => void;
}

export function NewcomerCard({ student, visits, onAdmit, onMerge }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const labelled = (action: 'known' | 'admit'): { label: string; accessibilityLabel: string } => {
    const label = t(`reports.newcomers.${action}`);
    return { label, accessibilityLabel: `${label}: ${student.publicCode}` };
  };

  return (
    <Card flush>
      <Row
        flat
        title={student.publicCode}
        subtitle={visits.length === 0 ? t('reports.newcomers.noVisits') : undefined}
        leading={<Avatar avatarKey={student.avatarKey} />}
        onPress={() => router.push(`/student/${student.id}`)}
      />
      <Stack style={styles.body}>
        <ShowMore items={visits} first={3}>
          {({ sessionId, courseTitle, startsAt, mark }) => (
            <Stack key={sessionId} gap="xs">
              <Text variant="label">{courseTitle}</Text>
              <Inline>
                <MarkBadge mark={mark} />
                <Text variant="caption" muted>
                  {format.dateTime(startsAt)}
                </Text>
              </Inline>
            </Stack>
          )}
        </ShowMore>
        <Inline>
          <Button grow variant="outline" {...labelled('known')} onPress={onMerge} />
          <Button grow {...labelled('admit')} onPress={onAdmit} />
        </Inline>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { padding: space.lg, paddingTop: 0 } });
