import { useRoute } from 'expo-router';
import { createContext, createElement, type ReactElement, use, useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { loadRoutes, useRoutesStore } from '@/services/routes.service';
import { colors } from '@/theme/colors';

import { Crash } from './Crash';

/** A route's name starts from the folder of the layout that it is in. */
const LayoutFolder = createContext('');

/** What the web build's router gets in place of each route past sign-in. See metro.config.js. */
export default function DeferredRoute(props: object): ReactElement {
  const path = `${use(LayoutFolder)}/${useRoute().name}`;
  const { routes, failed } = useRoutesStore();
  useEffect(() => void loadRoutes(), []);

  if (routes)
    return (
      <LayoutFolder value={path}>{createElement(routes.routeComponent(path), props)}</LayoutFolder>
    );
  // A reload also finds the new files, if the server was updated since this page loaded.
  if (failed) return <Crash onRetry={() => location.reload()} />;
  return <ActivityIndicator aria-hidden size="large" color={colors.primary} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
