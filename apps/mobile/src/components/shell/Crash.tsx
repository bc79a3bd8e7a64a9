import type { ErrorBoundaryProps } from 'expo-router';
import { t } from 'i18next';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Empty } from '@/components/ui/Empty';
import { Scroll } from '@/components/ui/Scroll';
import { finishLaunch } from '@/services/launch.service';
import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';

export function Crash({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactElement {
  useEffect(finishLaunch, []);
  return (
    <Scroll style={styles.page} contentContainerStyle={styles.center}>
      <Empty
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Scroll>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  center: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },
});
