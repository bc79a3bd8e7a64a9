import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCloseAccount } from '@/hooks/usePrivacy';
import { useSignOut } from '@/hooks/useSignOut';
import { confirm } from '@/store/confirm.store';

export function CloseAccount(): ReactElement {
  const { t } = useTranslation();
  const closing = useCloseAccount();
  // Only its owner can send a queue, so closing the account would strand it.
  const hasUnsynced = useSignOut().unsynced > 0;

  async function close(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('privacy.close.question'),
      message: t('privacy.close.final'),
      confirmLabel: t('privacy.close.confirm'),
      destructive: true,
    });
    if (isConfirmed) closing.mutate();
  }

  return (
    <Section title={t('common.profile.section')}>
      <Card>
        <Text variant="small" muted>
          {t('privacy.close.about')}
        </Text>
        {hasUnsynced && <Notice tone="warning" message={t('privacy.close.unsynced')} />}
        <FailureNotice error={closing.error} />
        <Button
          variant="danger"
          label={t('privacy.close.action')}
          loading={closing.isPending}
          disabled={hasUnsynced}
          onPress={close}
        />
      </Card>
    </Section>
  );
}
