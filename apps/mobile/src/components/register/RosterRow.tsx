import type { Mark } from '@makerspace/domain/attendance/marks';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { memo, type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { SyncStatus } from '@/hooks/useRegister';
import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';

import { MarkButtons } from './MarkButtons';
import { StatusLine } from './StatusLine';

interface Props {
  student: StudentBadge;
  mark: Mark | null;
  status: SyncStatus | undefined;
  isLocked: boolean;
  onMark: (studentId: string, mark: Mark | null) => void;
  onHistory: (student: StudentBadge) => void;
}

const Student = memo(function Student({
  student,
  status,
  onHistory,
}: Pick<Props, 'student' | 'status' | 'onHistory'>): ReactElement {
  const { publicCode, avatarKey } = student;
  const { t } = useTranslation();
  const label = [
    publicCode,
    status && t(`attendance.state.${status}`),
    t('attendance.history.title'),
  ];
  return (
    <Tappable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onHistory(student)}
      style={styles.student}
    >
      <Avatar avatarKey={avatarKey} size={36} />
      <View style={styles.text}>
        <Text variant="strong" language="en" growth={1.5}>
          {publicCode}
        </Text>
        {status && <StatusLine status={status} />}
      </View>
      <Icon name="chevron-forward" size={16} color={colors.text.muted} />
    </Tappable>
  );
});

/** Memoised, so that a tap redraws one row however long the roster is. */
export const RosterRow = memo(function RosterRow(props: Props): ReactElement {
  const { student, mark, status, isLocked, onMark, onHistory } = props;
  const change = useCallback((next: Mark | null) => onMark(student.id, next), [onMark, student.id]);
  return (
    <Card flush testID="roster-row" style={styles.row}>
      <Student student={student} status={status} onHistory={onHistory} />
      <MarkButtons code={student.publicCode} chosen={mark} disabled={isLocked} onChange={change} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    padding: 6,
    paddingTop: 2,
    // The browser then neither lays out nor paints the rows that are off the screen.
    ...Platform.select({
      web: { contentVisibility: 'auto', containIntrinsicBlockSize: 'auto 96px' },
    }),
  },
  student: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
