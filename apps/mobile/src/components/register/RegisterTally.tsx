import { type Mark, MARKS } from '@makerspace/domain/attendance/marks';
import type { OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useRosterMarks } from '@/hooks/useRegister';
import { colors, tones } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

export type Filter = Mark | 'none';

interface CountProps {
  of: Filter;
  count: number;
  isChosen: boolean;
  onChoose: (filter: Filter | null) => void;
}

const Count = memo(function Count({ of, count, isChosen, onChoose }: CountProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < 340;
  const look = of === 'none' ? undefined : MARK_LOOK[of];
  const { text } = tones[look?.tone ?? 'neutral'];
  const color = isChosen ? colors.text.inverse : text;
  const left = t('attendance.register.unmarked', { count });
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={look ? `${t(`common.marks.${of}`)} ${count}` : left}
      testID={`tally-${of}`}
      onPress={() => onChoose(isChosen ? null : of)}
      style={[styles.target, !look && styles.wide]}
    >
      <View style={[styles.pill, isChosen && { backgroundColor: text, borderColor: text }]}>
        {look && <Icon name={look.icon} size={16} color={color} />}
        <Text variant={look || !isNarrow ? 'label' : 'badge'} color={color} growth={1.4}>
          {look ? count : left}
        </Text>
      </View>
    </Tappable>
  );
});

interface Props extends Pick<CountProps, 'onChoose'> {
  session: OfflineSession;
  chosen: Filter | undefined;
}

/** The running counts, to check against the heads in the room. A tap on one shows only those. */
export function RegisterTally({ session, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const marks = useRosterMarks(session);
  return (
    <View role="group" aria-label={t('attendance.register.filter')} style={styles.tally}>
      {(['none', ...MARKS] as const).map((of) => (
        <Count
          key={of}
          of={of}
          count={marks.filter((mark) => (mark ?? 'none') === of).length}
          isChosen={of === chosen}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  target: { flexGrow: 1, justifyContent: 'center' },
  wide: { flexGrow: 4, minWidth: 80 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 34,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
