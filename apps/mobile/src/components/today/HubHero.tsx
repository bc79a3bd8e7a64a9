import type { Day } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueueBadge } from '@/components/sync/QueueBadge';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { hubNames } from '@/lib/hub-names';
import { useSessionStore } from '@/store/session.store';
import { colors } from '@/theme/colors';
import { radius, shadow, space } from '@/theme/layout';

export function HubHero({ day }: { day: Day }): ReactElement {
  const format = useFormat();
  const staffRoles = useSessionStore((state) => state.user?.staffRoles);
  const names = hubNames(staffRoles);
  return (
    <View style={styles.hero}>
      <Text variant="small" color={colors.teal[100]} growth={1.5}>
        {format.day(day, 'full')}
      </Text>
      {names.map((name) => (
        <Text
          key={name}
          variant={names.length > 1 ? 'heading' : 'title'}
          color={colors.text.inverse}
        >
          {name}
        </Text>
      ))}
      <QueueBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.xs,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.hero,
    backgroundColor: colors.teal[700],
    ...shadow.hero,
  },
});
