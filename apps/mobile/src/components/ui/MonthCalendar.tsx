import { weekdayNames } from '@makerspace/domain/format-date';
import { firstOfMonth } from '@makerspace/domain/months';
import { addDays, type Day, weekdayOf } from '@makerspace/domain/time';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { colors, type Tone, tones } from '@/theme/colors';
import { radius, space, TARGET } from '@/theme/layout';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface DayLook {
  /** Colours the day. Two tones split it side by side. */
  tones?: Tone[];
  /** Under the numeral: dots or small symbols. */
  content?: ReactNode;
  /** Read out after the date. */
  label?: string;
}

interface Props {
  /** Any day of the month to show. */
  month: Day;
  /** Gets the first day of the neighbouring month. */
  onMonthChange: (month: Day) => void;
  today: Day;
  selected?: Day | null;
  onDayPress: (day: Day) => void;
  describeDay?: (day: Day) => DayLook | undefined;
  /** How far its place is from each side of the screen, at most. By default, the gutter. */
  inset?: number;
}

/** The month's weeks from Monday, with null where a day belongs to another month. */
function weeksOf(first: Day): (Day | null)[][] {
  const monday = addDays(first, -weekdayOf(first));
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = addDays(monday, week * 7 + weekday);
      return firstOfMonth(day) === first ? day : null;
    }),
  ).filter((week) => week.some(Boolean));
}

const WEEK_WIDTH = 7 * TARGET;

/** A band from one edge of the screen to the other, whose own margins give way to the days. */
function band(width: number): ViewStyle {
  const spare = Math.max(width - WEEK_WIDTH, 0);
  return {
    width,
    alignSelf: 'center',
    borderRadius: 0,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    paddingHorizontal: Math.min(spare / 2, space.lg),
  };
}

export function MonthCalendar(props: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const cardFits = width - 2 * ((props.inset ?? space.lg) + space.xs) >= WEEK_WIDTH;
  const first = firstOfMonth(props.month);
  return (
    <Card flush style={[styles.card, !cardFits && band(width)]}>
      <View style={styles.head}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          repeatable
          label={t('common.previousMonth')}
          onPress={() => props.onMonthChange(firstOfMonth(first, -1))}
        />
        <Text variant="heading" center aria-live="polite" growth={1.3} style={styles.cell}>
          {format.month(first)}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          repeatable
          label={t('common.nextMonth')}
          onPress={() => props.onMonthChange(firstOfMonth(first, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weekdayNames(language, 'short').map((name, index) => (
          <Text key={index} variant="badge" muted center growth={1.3} style={styles.cell}>
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(first).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, index) =>
            day ? (
              <DayCell key={day} {...props} day={day} />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

function DayCell(props: Props & { day: Day }): ReactElement {
  const { day, today, selected, onDayPress, describeDay } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { tones: fills = [], content, label } = describeDay?.(day) ?? {};
  const [tone] = fills;
  const isToday = day === today;
  const spoken = [format.day(day, 'full'), isToday && t('common.today'), label];
  const plainColor = isToday ? colors.primary : colors.text.primary;
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      testID={`day-${day}`}
      onPress={() => onDayPress(day)}
      style={styles.cell}
    >
      <View style={[styles.day, isToday && styles.today, day === selected && styles.selected]}>
        <View style={styles.fills}>
          {fills.map((fill, index) => (
            <View
              key={index}
              testID="day-fill"
              style={[styles.cell, { backgroundColor: tones[fill].fill }]}
            />
          ))}
        </View>
        <Text
          variant={tone || isToday ? 'label' : 'small'}
          color={tone && fills.length === 1 ? tones[tone].text : plainColor}
          language="en"
          growth={1.5}
        >
          {Number(day.slice(8))}
        </Text>
        {describeDay && <View style={styles.content}>{content}</View>}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingHorizontal: space.xs },
  head: { flexDirection: 'row', alignItems: 'center', marginBottom: space.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1.5,
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { backgroundColor: colors.teal[50], borderColor: colors.teal[200] },
  selected: { borderColor: colors.primary },
  fills: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    borderRadius: radius.small - 2,
    overflow: 'hidden',
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 14 },
});
