import { MARKS } from '@makerspace/domain/attendance/marks';
import type { Term } from '@makerspace/domain/attendance/report-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { formatPercentage } from '@/lib/percentage';
import { colors, tones } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

export function TermCard({ term }: { term: Term }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { courseTitle, startDate, endDate, percentage, counts } = term;
  return (
    <Card testID="term">
      <View style={styles.head}>
        <View style={styles.title}>
          <Text variant="strong">{courseTitle}</Text>
          <Text variant="caption" muted>
            {format.dayRange(startDate, endDate)}
          </Text>
        </View>
        <Text variant="title" language="en" color={colors.primary} style={styles.figure}>
          {formatPercentage(percentage)}
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {MARKS.filter((mark) => counts[mark] > 0).map((mark) => (
          <View
            key={mark}
            style={{ flexGrow: counts[mark], backgroundColor: tones[MARK_LOOK[mark].tone].main }}
          />
        ))}
      </View>
      <Inline gap="xs">
        {MARKS.map((mark) => (
          <Badge
            key={mark}
            tone={counts[mark] ? MARK_LOOK[mark].tone : 'neutral'}
            label={`${t(`common.marks.${mark}`)} ${counts[mark]}`}
          />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  figure: { flexShrink: 0 },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radius.pill, overflow: 'hidden' },
});
