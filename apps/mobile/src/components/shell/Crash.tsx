import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Empty } from '@/components/ui/Empty';
import { Scroll } from '@/components/ui/Scroll';
import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';

export function Crash({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <Scroll style={styles.page} contentContainerStyle={styles.center}>
      <Empty
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Scroll>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  center: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },
});
