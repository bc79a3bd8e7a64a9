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
import { type Subject, type SyncStatus, useShown } from '@/hooks/useRegister';
import { asMark } from '@/lib/marks';
import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';

import { MarkButtons } from './MarkButtons';
import { StatusLine } from './StatusLine';

interface Props extends Subject {
  student: StudentBadge;
  isLocked: boolean;
  onMark: (studentId: string, mark: Mark | null) => void;
  onHistory: (student: StudentBadge) => void;
}

const Student = memo(function Student({
  student,
  status,
  onHistory,
}: Pick<Props, 'student' | 'onHistory'> & { status: SyncStatus | undefined }): ReactElement {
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

/** Each row follows its own taps, so that a tap redraws one row however long the roster is. */
export const RosterRow = memo(function RosterRow(props: Props): ReactElement {
  const { student, isLocked, onMark, onHistory } = props;
  const { standing, status } = useShown(props);
  const change = useCallback((next: Mark | null) => onMark(student.id, next), [onMark, student.id]);
  return (
    <Card flush testID="roster-row" style={styles.row}>
      {/* The chosen button and the lit Save already show an unsaved tap. */}
      <Student
        student={student}
        status={status === 'unsaved' ? undefined : status}
        onHistory={onHistory}
      />
      <MarkButtons
        code={student.publicCode}
        chosen={asMark(standing?.value)}
        disabled={isLocked}
        onChange={change}
      />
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
