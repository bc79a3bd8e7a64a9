import { useRouteNode } from 'expo-router/build/Route';
import { createElement, type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { loadRoutes, useRoutesStore } from '@/services/routes.service';
import { colors } from '@/theme/colors';

import { Crash } from './Crash';

/** What the web build's router gets in place of each route past sign-in. See metro.config.js. */
export default function DeferredRoute(props: object): ReactElement {
  const file = useRouteNode()?.contextKey;
  const { routes, failed } = useRoutesStore();
  useEffect(() => void loadRoutes(), []);

  if (routes && file) return createElement(routes.routeComponent(file), props);
  // A reload also finds the new files, if the server was updated since this page loaded.
  if (failed) return <Crash onRetry={() => location.reload()} />;
  return <ActivityIndicator aria-hidden size="large" color={colors.primary} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
