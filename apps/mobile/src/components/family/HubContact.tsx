import type { Child } from '@makerspace/domain/family/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/ui/CallButton';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { phonesIn } from '@/lib/phone-search';

export function HubContact({ child }: { child: Child }): ReactElement | null {
  const { t } = useTranslation();
  if (!child.hubContact) return null;
  return (
    <Section title={t('followUp.home.hub')}>
      <Card>
        <Text selectable>{child.hubContact}</Text>
        {phonesIn(child.hubContact).map((phone) => (
          <CallButton key={phone} phone={phone} />
        ))}
      </Card>
    </Section>
  );
}
