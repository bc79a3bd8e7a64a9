import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { column, radius, shadow, space } from '@/theme/layout';

const ICONS = {
  home: ['home-outline', 'home'],
  attendance: ['calendar-outline', 'calendar'],
  work: ['construct-outline', 'construct'],
  certificates: ['ribbon-outline', 'ribbon'],
  today: ['today-outline', 'today'],
  timetable: ['calendar-outline', 'calendar'],
  students: ['people-outline', 'people'],
  hub: ['grid-outline', 'grid'],
} satisfies Record<string, [idle: IconName, active: IconName]>;
export type TabName = keyof typeof ICONS;

export function TabBar(props: BottomTabBarProps & { tabs: TabName[] }): ReactElement {
  const { tabs, state, navigation, insets } = props;
  const { t } = useTranslation();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((name) => {
          const active = state.routes[state.index]?.name === name;
          const color = active ? colors.primary : colors.text.muted;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, active && styles.active]}>
                <Icon name={ICONS[name][active ? 1 : 0]} color={color} />
              </View>
              <Text variant="badge" color={color} center growth={1}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, ...shadow.bar },
  tabs: { ...column, flexDirection: 'row' },
  // A long label takes room from its neighbours, and so keeps clear of the screen's edge.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
  },
  icon: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.card },
  active: { backgroundColor: colors.teal[50] },
});
