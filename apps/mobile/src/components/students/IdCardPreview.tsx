import { LOGO_SVG } from '@makerspace/domain/brand';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Drawing } from '@/components/ui/Drawing';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

interface Props {
  hubName: string;
  student: StudentBadge;
}

/** A student as their printed card shows them. */
export function IdCardPreview({ hubName, student }: Props): ReactElement {
  return (
    <Card flush>
      <View style={styles.band}>
        <Drawing svg={LOGO_SVG} size={36} />
        <Text variant="label" color={colors.text.inverse} style={styles.hub}>
          {hubName}
        </Text>
      </View>
      <Inline gap="lg" style={styles.body}>
        <Avatar named avatarKey={student.avatarKey} size={80} />
        <Text variant="title" selectable testID="student-code">
          {student.publicCode}
        </Text>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.teal[700],
  },
  hub: { flex: 1 },
  body: { padding: space.lg },
});
