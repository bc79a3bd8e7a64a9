import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '@/hooks/useOnline';
import { colors } from '@/theme/colors';
import { column, shadow, space } from '@/theme/layout';

import { Header, type HeaderProps } from './Header';
import { Scroll } from './Scroll';
import { StatusStrips } from './StatusStrips';
import { UpdateOffer } from './UpdateOffer';

interface Props extends HeaderProps {
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** What pulling down does. By default it refetches whatever is on screen. */
  onRefresh?: () => unknown;
  /** For a table, which uses all the width that there is. */
  wide?: boolean;
  children: ReactNode;
}

export function Screen({ footer, onRefresh, wide, children, ...header }: Props): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const queries = useQueryClient();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  const clearance = header.tab ? 0 : bottom;

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await Promise.allSettled([
      onRefresh ? onRefresh() : queries.refetchQueries({ type: 'active' }),
    ]);
    setRefreshing(false);
  };
  const pull = Platform.OS !== 'web' && (
    <RefreshControl
      refreshing={refreshing && online}
      onRefresh={refresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      <Header {...header} />
      <StatusStrips />
      <Scroll
        refreshControl={pull || undefined}
        contentContainerStyle={[
          styles.content,
          wide && styles.wide,
          { paddingBottom: space.xxl + (footer ? 0 : clearance) },
        ]}
      >
        {header.tab && <UpdateOffer />}
        {children}
      </Scroll>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: clearance }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { ...column, gap: space.md, padding: space.lg },
  wide: { maxWidth: '100%' },
  footer: { backgroundColor: colors.card, ...shadow.bar },
  footerContent: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
