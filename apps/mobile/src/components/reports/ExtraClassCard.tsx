import { MARKS } from '@makerspace/domain/attendance/marks';
import type { ExtraClass } from '@makerspace/domain/attendance/report-schemas';
import { formatPhone } from '@makerspace/domain/phone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { Row } from '@/components/ui/Row';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCountExtraClass } from '@/hooks/useAttendanceReports';
import { useFormat } from '@/hooks/useFormat';
import { showFailure } from '@/store/show-failure';
import { space } from '@/theme/layout';

export function ExtraClassCard({ session, trainerPhone, counts }: ExtraClass): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { mutate, isPending } = useCountExtraClass(session.id);
  const state =
    session.extra === 'counted' || session.extra === 'uncounted' ? session.extra : 'new';
  const when = format.dateTimeRange(session.startsAt, session.endsAt);

  const action = (name: 'count' | 'leaveOut'): ReactElement => (
    <Button
      grow
      variant={name === 'count' && state === 'new' ? 'primary' : 'outline'}
      label={t(`reports.extra.${name}`)}
      accessibilityLabel={`${t(`reports.extra.${name}`)}: ${session.courseTitle}, ${when}`}
      disabled={isPending}
      onPress={() => mutate(name === 'count', { onError: showFailure })}
    />
  );

  return (
    <Card flush>
      <Row
        flat
        title={session.courseTitle}
        subtitle={when}
        onPress={() => router.push(`/session/${session.id}`)}
      >
        {trainerPhone && (
          <Text variant="caption" muted>
            {t('reports.missing.trainer', { phone: formatPhone(trainerPhone) })}
          </Text>
        )}
      </Row>
      <Stack style={styles.body}>
        <Inline gap="xs">
          {MARKS.filter((mark) => mark === 'present' || counts[mark] > 0).map((mark) => (
            <Badge
              key={mark}
              label={`${t(`common.marks.${mark}`)} ${counts[mark]}`}
              {...MARK_LOOK[mark]}
            />
          ))}
        </Inline>
        <Text variant="label" aria-live="polite">
          {t(`reports.extra.${state}`)}
        </Text>
        <Inline>
          {state !== 'uncounted' && action('leaveOut')}
          {state !== 'counted' && action('count')}
        </Inline>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { padding: space.lg, paddingTop: 0 } });
