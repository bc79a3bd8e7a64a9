import { formatPhone } from '@makerspace/domain/phone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguageChoice } from '@/components/auth/LanguageChoice';
import { ROLE_ICONS } from '@/components/auth/role-icons';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { TextSwitch } from '@/components/texts/TextSwitch';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSessionStore } from '@/store/session.store';
import { space } from '@/theme/layout';

export default function ProfileScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { user, activeRole } = useSessionStore();
  if (!user) return null;
  return (
    <Screen title={t('common.profile.title')}>
      <View style={styles.identity}>
        <IconTile icon="person" size={80} round />
        <Text variant="title" language="en" center>
          {formatPhone(user.phone ?? '')}
        </Text>
        {activeRole && (
          <View style={styles.role}>
            <Badge label={t(`common.roles.${activeRole}`)} icon={ROLE_ICONS[activeRole]} />
          </View>
        )}
      </View>
      <Section title={t('common.profile.language')}>
        <LanguageChoice />
      </Section>
      <Section title={t('common.profile.section')}>
        {user.roles.includes('parent') && <TextSwitch />}
        <Card flush style={styles.menu}>
          {user.roles.length > 1 && (
            <Row
              flat
              icon="swap-horizontal"
              tone="amber"
              title={t('common.profile.switchRole')}
              onPress={() => router.push('/choose-role')}
            />
          )}
          <Row
            flat
            icon="call-outline"
            title={t('common.profile.account')}
            subtitle={user.email ?? undefined}
            onPress={() => router.push('/account')}
          />
          <Row
            flat
            icon="shield-checkmark-outline"
            title={t('common.profile.myData')}
            onPress={() => router.push('/my-data')}
          />
        </Card>
        <SignOutButton />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  role: { maxWidth: '100%' },
  menu: { paddingVertical: space.xs },
});
