import { MARKS } from '@makerspace/domain/attendance/marks';
import type { CourseRegister } from '@makerspace/domain/attendance/report-schemas';
import { dayOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { useShowMore } from '@/components/ui/ShowMore';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { formatPercentage } from '@/lib/percentage';
import { colors, tones } from '@/theme/colors';
import { radius, space, TARGET } from '@/theme/layout';

type GridRow = CourseRegister['rows'][number];

/** The fixed and the scrolling half must line up, so text in the grid grows only this much. */
const GROWTH = 1.15;

function isUnder({ percentage }: GridRow, threshold: number): boolean {
  return percentage !== null && percentage < threshold;
}

function StudentCell({ row, threshold }: { row: GridRow; threshold: number }): ReactElement {
  const { student, counts, percentage } = row;
  const { t } = useTranslation();
  const share = formatPercentage(percentage);
  const spoken = MARKS.map((mark) => `${t(`common.marks.${mark}`)} ${counts[mark]}`);
  const flag = isUnder(row, threshold) && t('followUp.grid.under', { threshold });
  return (
    <Tappable role="link" onPress={() => router.push(`/student/${student.id}`)}>
      <View
        accessible
        role="img"
        aria-label={[student.publicCode, share, ...spoken, flag].filter(Boolean).join(', ')}
        style={[styles.row, styles.student, flag ? styles.flagged : undefined]}
      >
        <Avatar avatarKey={student.avatarKey} size={28} />
        <View style={styles.facts}>
          <View style={styles.line}>
            <Text variant="badge" growth={GROWTH}>
              {student.publicCode}
            </Text>
            <View style={styles.count}>
              {flag && <Icon name="warning" size={12} color={tones.warning.text} />}
              <Text
                variant="badge"
                growth={GROWTH}
                color={flag ? tones.warning.text : colors.primary}
              >
                {share}
              </Text>
            </View>
          </View>
          <View style={styles.line}>
            {MARKS.map((mark) => (
              <View key={mark} style={styles.count}>
                <Icon
                  name={MARK_LOOK[mark].icon}
                  size={12}
                  color={tones[MARK_LOOK[mark].tone].text}
                />
                <Text variant="caption" growth={GROWTH} muted>
                  {counts[mark]}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </View>
    </Tappable>
  );
}

function VisitorCell({ student }: Pick<GridRow, 'student'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable
      role="link"
      onPress={() => router.push(`/student/${student.id}`)}
      style={[styles.row, styles.student]}
    >
      <Avatar avatarKey={student.avatarKey} size={28} />
      <View>
        <Text variant="badge" growth={GROWTH}>
          {student.publicCode}
        </Text>
        <Text variant="caption" growth={GROWTH} muted>
          {t('reports.grid.visitor')}
        </Text>
      </View>
    </Tappable>
  );
}

function MarkCell({
  cell,
  about,
}: {
  cell: GridRow['cells'][number];
  about: string;
}): ReactElement {
  const { t } = useTranslation();
  if (cell === null) return <View style={styles.row} />;
  const look = cell === 'unmarked' ? undefined : MARK_LOOK[cell];
  const label = `${about}: ${t(`common.marks.${cell === 'unmarked' ? 'none' : cell}`)}`;
  return (
    <View accessible role="img" aria-label={label} style={[styles.row, styles.cell]}>
      <View style={[styles.tile, look ? { backgroundColor: tones[look.tone].fill } : styles.blank]}>
        {look && <Icon name={look.icon} size={18} color={tones[look.tone].text} />}
      </View>
    </View>
  );
}

/** Students stay in view while the sessions, the latest first, scroll sideways. */
export function RegisterGrid({ course, sessions, rows, visitors }: CourseRegister): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { shown, more } = useShowMore<GridRow | CourseRegister['visitors'][number]>([
    ...rows,
    ...visitors,
  ]);
  const threshold = course.certThresholdPct;
  const total = rows.filter((row) => isUnder(row, threshold)).length;

  const columns = sessions.map(({ id, startsAt }, index) => {
    const day = format.day(dayOf(startsAt), 'short');
    const time = format.time(startsAt);
    return (
      <View key={id} style={styles.column}>
        <Tappable role="link" style={styles.heading} onPress={() => router.push(`/session/${id}`)}>
          <Text variant="badge" growth={GROWTH} color={colors.primary} center>
            {day}
          </Text>
          <Text variant="caption" growth={GROWTH} muted center>
            {time}
          </Text>
        </Tappable>
        {shown.map(({ student, cells }, place) => (
          <MarkCell
            key={place}
            cell={cells[index] ?? null}
            about={`${student.publicCode}, ${day} ${time}`}
          />
        ))}
      </View>
    );
  });

  return (
    <>
      {total > 0 && (
        <Badge
          tone="warning"
          icon="warning"
          label={t('followUp.grid.underCount', { threshold, total })}
        />
      )}
      <Card flush style={styles.grid}>
        <View style={styles.students}>
          <View style={styles.heading}>
            <Text variant="badge" growth={GROWTH} muted>
              {t('attendance.session.students', { count: rows.length })}
            </Text>
          </View>
          {shown.map((row, place) =>
            'counts' in row ? (
              <StudentCell key={place} row={row} threshold={threshold} />
            ) : (
              <VisitorCell key={place} {...row} />
            ),
          )}
        </View>
        <ScrollView horizontal>{columns.reverse()}</ScrollView>
      </Card>
      {more}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', overflow: 'hidden' },
  students: { borderRightWidth: 1, borderColor: colors.border },
  column: { minWidth: TARGET },
  heading: { minHeight: 56, justifyContent: 'center', paddingHorizontal: space.sm },
  row: { minHeight: 56, borderTopWidth: 1, borderColor: colors.border },
  student: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  flagged: { backgroundColor: tones.warning.fill },
  facts: { flexGrow: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  count: { flexDirection: 'row', alignItems: 'center' },
  cell: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    width: 32,
    height: 32,
    borderRadius: radius.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
});
