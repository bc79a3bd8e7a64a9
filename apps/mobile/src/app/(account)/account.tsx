import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailCard } from '@/components/account/EmailCard';
import { PhoneCard } from '@/components/account/PhoneCard';
import { SignOutEverywhere } from '@/components/account/SignOutEverywhere';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSessionStore } from '@/store/session.store';

export default function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const user = useSessionStore((state) => state.user);
  if (!user) return null;
  return (
    <Screen title={t('common.profile.account')}>
      <Section title={t('common.signIn.phone')}>
        <PhoneCard phone={user.phone ?? ''} />
      </Section>
      <Section title={t('account.email.title')}>
        <EmailCard email={user.email} />
      </Section>
      <Section title={t('account.devices.title')}>
        <SignOutEverywhere />
      </Section>
    </Screen>
  );
}
