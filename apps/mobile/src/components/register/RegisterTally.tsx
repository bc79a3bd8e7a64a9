import { MARKS } from '@makerspace/domain/attendance/marks';
import type { OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import { tally } from '@makerspace/domain/attendance/tally';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLaggingStandings } from '@/hooks/useRegister';
import { marksOf } from '@/lib/marks';
import { space } from '@/theme/layout';

const Count = memo(Badge);

/** The running count, to check against the heads in the room. */
export function RegisterTally({ session }: { session: OfflineSession }): ReactElement {
  const { t } = useTranslation();
  const marks = marksOf(session.roster, useLaggingStandings(session.id));
  const { counts } = tally(marks);
  const progress = t('attendance.session.marked', {
    marked: marks.filter(Boolean).length,
    total: marks.length,
  });
  const spoken = MARKS.map((mark) => `${t(`common.marks.${mark}`)} ${counts[mark]}`);
  return (
    <View
      accessible
      role="summary"
      aria-label={[progress, ...spoken].join(', ')}
      style={styles.tally}
    >
      <Text variant="label">{progress}</Text>
      <Inline gap="xs">
        {MARKS.filter((mark) => counts[mark] > 0).map((mark) => (
          <Count key={mark} {...MARK_LOOK[mark]} label={String(counts[mark])} />
        ))}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  tally: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: 28,
  },
});
