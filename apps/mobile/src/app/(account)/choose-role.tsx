import type { Role } from '@makerspace/domain/people';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROLE_ICONS } from '@/components/auth/role-icons';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { Badge } from '@/components/ui/Badge';
import { Empty } from '@/components/ui/Empty';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { switchRole } from '@/store/navigation';
import { useSessionStore } from '@/store/session.store';

export default function ChooseRoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, activeRole } = useSessionStore();
  if (!user || user.roles.length === 1) return <Redirect href="/" />;

  const hubsOf = (role: Role): string =>
    user.staffRoles.flatMap((held) => (held.role === role ? held.hubName : [])).join(', ');

  if (user.roles.length === 0) {
    return (
      <Screen title={t('common.appName')} noBack>
        <Empty
          icon="people-outline"
          title={t('common.chooseRole.noneTitle')}
          message={t('common.chooseRole.noneMessage')}
          action={{ label: t('common.profile.title'), onPress: () => router.push('/profile') }}
        />
        <SignOutButton />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('common.chooseRole.title')}
      subtitle={t('common.chooseRole.subtitle')}
      noBack={activeRole === null}
    >
      {user.roles.map((role) => (
        <Row
          key={role}
          testID={`role-${role}`}
          icon={ROLE_ICONS[role]}
          tone={role === 'parent' ? 'amber' : 'brand'}
          title={t(`common.roles.${role}`)}
          subtitle={role === 'parent' ? t('common.chooseRole.parent') : hubsOf(role)}
          onPress={() => switchRole(role)}
        >
          {role === activeRole && <Badge label={t('common.chooseRole.current')} icon="checkmark" />}
        </Row>
      ))}
    </Screen>
  );
}
