import type { RowStatus } from '@makerspace/sync/register-rows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_LOOK } from '@/components/sync/status-look';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { tones } from '@/theme/colors';
import { space } from '@/theme/layout';

export function StatusLine({ status }: { status: RowStatus }): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = STATUS_LOOK[status];
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={tones[tone].text} />
      <Text variant="caption" color={tones[tone].text} growth={1.3}>
        {t(`attendance.state.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});
