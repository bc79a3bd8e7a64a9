import { MARKS } from '@makerspace/domain/attendance/marks';
import type { OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import { tally } from '@makerspace/domain/attendance/tally';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type Standings, useStandings } from '@/hooks/useRegister';
import { marksOf } from '@/lib/marks';
import { space } from '@/theme/layout';

/** The count follows a moment later, so that it does not delay the frame that shows the mark. */
const LAG_MS = 100;

const Count = memo(Badge);

const Figures = memo(function Figures({
  roster,
  standings,
}: {
  roster: string[];
  standings: Standings;
}): ReactElement {
  const { t } = useTranslation();
  const marks = marksOf(roster, standings);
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
});

/** The running count, to check against the heads in the room. */
export function RegisterTally({ session }: { session: OfflineSession }): ReactElement {
  const standings = useStandings(session.id);
  const [counted, setCounted] = useState(standings);
  useEffect(() => {
    const timer = setTimeout(() => setCounted(standings), LAG_MS);
    return () => clearTimeout(timer);
  }, [standings]);
  return <Figures roster={session.roster} standings={counted} />;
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
