import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInstallation } from '@/hooks/useInstallation';
import { useOnline } from '@/hooks/useOnline';
import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Says, on every screen, when this is the demo and when there is no connection. */
export function StatusStrips(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const demo = useInstallation()?.demo;
  return (
    <View role="status" aria-live="polite">
      {demo && (
        <Strip icon="flask-outline" text={t('common.demo.strip')} fill={colors.amber.tint} />
      )}
      {!online && (
        <Strip icon="cloud-offline" text={t('common.offline.strip')} fill={colors.warning.main} />
      )}
    </View>
  );
}

function Strip({ icon, text, fill }: { icon: IconName; text: string; fill: string }): ReactElement {
  return (
    <View style={[styles.strip, { backgroundColor: fill }]}>
      <Icon name={icon} size={14} color={colors.text.primary} />
      <Text variant="badge" growth={1.3}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
