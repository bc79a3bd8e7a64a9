import type { Role } from '@makerspace/domain/people';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROLE_ICONS } from '@/components/auth/role-icons';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { NoRole } from '@/components/hub/NoRole';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { hubNames } from '@/lib/hub-names';
import { switchRole } from '@/store/navigation';
import { useSessionStore } from '@/store/session.store';

export default function ChooseRoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, activeRole } = useSessionStore();
  if (!user || user.roles.length === 1) return <Redirect href="/" />;

  const hubsOf = (role: Role): string =>
    hubNames(user.staffRoles.filter((held) => held.role === role)).join(', ');

  if (user.roles.length === 0) {
    return (
      <Screen title={t('common.appName')} noBack>
        <NoRole />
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
