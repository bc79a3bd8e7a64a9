import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';

interface Props {
  student: StudentBadge;
  subtitle: string;
}

export function ChildLine({ student, subtitle }: Props): ReactElement {
  return (
    <Row
      flat
      leading={<Avatar avatarKey={student.avatarKey} size={44} />}
      title={student.publicCode}
      subtitle={subtitle}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 0, paddingVertical: 0 } });
