import { LOGO_SVG } from '@makerspace/domain/brand';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InboxBell } from '@/components/inbox/InboxBell';
import { useCramped } from '@/hooks/useCramped';
import { useGoBack } from '@/hooks/useGoBack';
import type { Question } from '@/store/confirm.store';
import { useSessionStore } from '@/store/session.store';
import { colors } from '@/theme/colors';
import { column, space } from '@/theme/layout';

import { Drawing } from './Drawing';
import { IconButton, OnTeal } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's screen: the logo, bell and profile, in place of the back button. */
  tab?: boolean;
  /** For an inner screen that has nowhere to go back to. */
  noBack?: boolean;
  /** Icon buttons at the end. */
  actions?: ReactNode;
  /** Asks before going back throws typed text away. */
  dirty?: boolean;
  /** What to ask instead, where it is not typed text that would be lost. */
  leaveQuestion?: Question;
}

const WIDE_PHONE = 380;

/** White for families, and teal while a staff role is active. */
export function Header(props: HeaderProps): ReactElement {
  const { title, subtitle, tab, noBack, actions, dirty = false } = props;
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const cramped = useCramped();
  const focused = useIsFocused();
  const back = useGoBack(dirty, props.leaveQuestion);
  const teal = useSessionStore(({ activeRole }) => activeRole !== null && activeRole !== 'parent');
  const compactTitle = cramped || title.length > 18 || width < WIDE_PHONE;

  return (
    <OnTeal value={teal}>
      {focused && <StatusBar style={teal ? 'light' : 'dark'} />}
      <View style={[teal ? styles.teal : styles.white, { paddingTop: top }]}>
        <View style={[styles.bar, tab && styles.tabBar]}>
          {tab && !teal && !cramped && width >= WIDE_PHONE && <Drawing svg={LOGO_SVG} size={44} />}
          {!tab && !noBack && (
            <IconButton
              icon="arrow-back"
              variant="outline"
              label={t('common.back')}
              onPress={back}
            />
          )}
          <View style={styles.titles}>
            <Text
              variant={compactTitle ? 'heading' : 'title'}
              heading={1}
              growth={1.15}
              color={teal ? colors.text.inverse : colors.text.primary}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                growth={1.3}
                color={teal ? colors.teal[50] : colors.text.secondary}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View style={styles.actions}>
            {actions}
            {tab && <InboxBell />}
            {tab && (
              <IconButton
                icon="person-outline"
                label={t('common.profile.title')}
                onPress={() => router.push('/profile')}
              />
            )}
          </View>
        </View>
      </View>
    </OnTeal>
  );
}

const styles = StyleSheet.create({
  white: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.well },
  teal: { backgroundColor: colors.primary },
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 68,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  tabBar: { paddingLeft: space.lg, gap: space.md },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: 2 },
});
