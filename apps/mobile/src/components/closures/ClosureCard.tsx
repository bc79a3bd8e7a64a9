import type { Closure } from '@makerspace/domain/closures/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionCard';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useReopenHub } from '@/hooks/useClosures';
import { useFormat } from '@/hooks/useFormat';
import { confirm } from '@/store/confirm.store';

export function ClosureCard({ closure }: { closure: Closure }): ReactElement {
  const { t } = useTranslation();
  const days = useFormat().dayRange(closure.from, closure.to);
  const reopen = useReopenHub(closure);

  async function askToReopen(): Promise<void> {
    const question = {
      title: days,
      message: t('term.closures.reopenMessage'),
      confirmLabel: t('term.closures.reopenConfirm'),
    };
    if (await confirm(question)) reopen.mutate();
  }

  return (
    <ActionCard
      testID="closure"
      icon="lock-closed-outline"
      tone="warning"
      title={days}
      subtitle={closure.reason}
      buttons={
        <Button
          grow
          variant="outline"
          label={t('term.closures.reopen')}
          loading={reopen.isPending}
          onPress={askToReopen}
        />
      }
    >
      <Text variant="caption" muted>
        {t('term.closures.cancelled', { total: closure.cancelled })}
      </Text>
    </ActionCard>
  );
}
