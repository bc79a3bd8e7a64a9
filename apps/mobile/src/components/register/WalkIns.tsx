import type { HubStudent, StudentBadge } from '@makerspace/domain/students/schemas';
import type { Register } from '@makerspace/sync/offline-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/layout';

/** More than this, and typing another character is quicker than reading. */
const MOST_SHOWN = 8;

/** The hub's children who are not in this register. */
export function offRoster({ details, session }: Register): HubStudent[] {
  return details.students.filter(({ id }) => !session.roster.includes(id));
}

interface Props {
  students: StudentBadge[];
  onAdd: (student: StudentBadge) => unknown;
}

/** Offers to add each of these children to the one session. */
export function WalkIns({ students, onAdd }: Props): ReactElement[] {
  const { t } = useTranslation();
  const label = t('attendance.add.forToday');
  return students.slice(0, MOST_SHOWN).map((student) => (
    <Card flush key={student.id} testID="walk-in">
      <Inline style={styles.row}>
        <Avatar avatarKey={student.avatarKey} />
        <Text variant="strong" language="en" growth={1.5} style={styles.code}>
          {student.publicCode}
        </Text>
        <Button
          variant="secondary"
          label={label}
          accessibilityLabel={`${label}: ${student.publicCode}`}
          onPress={() => onAdd(student)}
        />
      </Inline>
    </Card>
  ));
}

const styles = StyleSheet.create({ row: { padding: space.sm }, code: { flexGrow: 1 } });
