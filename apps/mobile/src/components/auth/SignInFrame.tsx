import { LOGO_SVG } from '@makerspace/domain/brand';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Drawing } from '@/components/ui/Drawing';
import { Scroll } from '@/components/ui/Scroll';
import { StatusStrips } from '@/components/ui/StatusStrips';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { column, space } from '@/theme/layout';

export function SignInFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <StatusBar style="dark" />
      <StatusStrips />
      <Scroll contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}>
        <View style={styles.brand}>
          <Drawing svg={LOGO_SVG} size={70} />
          <Text variant="title" language="en" center style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text variant="small" muted center>
            {t('common.signIn.tagline')}
          </Text>
        </View>
        {children}
      </Scroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    ...column,
    maxWidth: 440,
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  brand: { alignItems: 'center', paddingVertical: space.sm },
  name: { marginTop: space.sm },
});
