import type { Mark } from '@makerspace/domain/attendance/marks';
import type { RowStatus } from '@makerspace/sync/register-rows';
import { memo, type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useRow } from '@/hooks/useRegister';
import type { Classmate } from '@/lib/lookalikes';
import { asMark } from '@/lib/marks';
import { useRows } from '@/store/rows.store';
import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';

import { ClassAvatar } from './ClassAvatar';
import { MarkButtons } from './MarkButtons';
import { hasNews, RowNews } from './RowNews';
import { StatusLine } from './StatusLine';

export interface StudentProps {
  sessionId: string;
  student: Classmate;
  hasApology: boolean;
  isLocked: boolean;
  onTap: (studentId: string, mark: Mark) => void;
  onHistory: (student: Classmate) => void;
}

type HeadProps = Pick<StudentProps, 'student' | 'hasApology' | 'onHistory'> & {
  status: RowStatus | undefined;
};

const Head = memo(function Head(props: HeadProps): ReactElement {
  const { student, hasApology, status, onHistory } = props;
  const { t } = useTranslation();
  const apology = hasApology && t('attendance.register.apology');
  const label = [
    student.publicCode,
    apology,
    status && t(`attendance.state.${status}`),
    t('attendance.history.title'),
  ];
  return (
    <Tappable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onHistory(student)}
      style={styles.student}
    >
      <ClassAvatar student={student} size={36} />
      <View style={styles.text}>
        <Text variant="strong" language="en" growth={1.5}>
          {student.publicCode}
        </Text>
        {apology && <Badge tone="info" icon="mail" label={apology} />}
        {status && <StatusLine status={status} />}
      </View>
      <Icon name="chevron-forward" size={16} color={colors.text.muted} />
    </Tappable>
  );
});

/** Each row follows its own child, so a tap redraws one row however long the roster is. */
export const RosterRow = memo(function RosterRow(props: StudentProps): ReactElement {
  const { sessionId, isLocked, onTap, ...head } = props;
  const { id, publicCode } = head.student;
  const row = useRow(sessionId, id);
  const { value, status } = row;
  const press = useCallback((mark: Mark) => onTap(id, mark), [onTap, id]);
  return (
    <Card flush testID="roster-row" style={styles.row}>
      {/* The chosen button and the lit Save already show an unsaved tap. */}
      <Head {...head} status={status === 'unsaved' ? undefined : status} />
      <MarkButtons code={publicCode} chosen={asMark(value)} disabled={isLocked} onPress={press} />
      {hasNews(row) && <RowNews sessionId={sessionId} studentId={id} row={row} />}
    </Card>
  );
});

/** What a tile has no room to say, for under the grid. Most children have nothing. */
export const NewsRow = memo(function NewsRow(props: StudentProps): ReactElement | null {
  const { sessionId, student, onHistory } = props;
  const row = useRows(sessionId, ({ [student.id]: own }) => (own && hasNews(own) ? own : null));
  if (!row) return null;
  return (
    <Card flush testID="roster-news" style={styles.row}>
      <Head student={student} hasApology={false} status={row.status} onHistory={onHistory} />
      <RowNews sessionId={sessionId} studentId={student.id} row={row} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { padding: 6, paddingTop: 2 },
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
