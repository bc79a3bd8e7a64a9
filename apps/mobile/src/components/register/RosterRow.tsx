import type { Mark } from '@makerspace/domain/attendance/marks';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { memo, type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

const Portrait = memo(Avatar);

/** Memoised, so that a tap redraws one row however long the roster is. */
export const RosterRow = memo(function RosterRow(props: Props): ReactElement {
  const { student, mark, status, isLocked, onMark, onHistory } = props;
  const { id, publicCode: code, avatarKey } = student;
  const { t } = useTranslation();
  const change = useCallback((next: Mark | null) => onMark(id, next), [onMark, id]);
  const label = [code, status && t(`attendance.state.${status}`), t('attendance.history.title')];
  return (
    <Card flush testID="roster-row" style={styles.row}>
      <Tappable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => onHistory(student)}
        style={styles.student}
      >
        <Portrait avatarKey={avatarKey} size={36} />
        <View style={styles.text}>
          <Text variant="strong" language="en" growth={1.5}>
            {code}
          </Text>
          {status && <StatusLine status={status} />}
        </View>
        <Icon name="chevron-forward" size={16} color={colors.text.muted} />
      </Tappable>
      <MarkButtons code={code} chosen={mark} disabled={isLocked} onChange={change} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { padding: space.sm, paddingTop: 2 },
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
