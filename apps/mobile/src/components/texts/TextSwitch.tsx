import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Toggle } from '@/components/ui/Toggle';
import { useChooseTexts, useTextSetting } from '@/hooks/useTexts';

/** A guardian's choice. It takes no room on a server that sends no texts. */
export function TextSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const setting = useTextSetting().data;
  const choose = useChooseTexts();
  if (!setting?.hasGateway) return null;
  return (
    <Card>
      <Toggle
        label={t('term.texts.wanted')}
        hint={t('term.texts.wantedHint')}
        value={setting.wanted}
        disabled={choose.isPending}
        onChange={(wanted) => choose.mutate(wanted)}
      />
      <FailureNotice error={choose.error} />
    </Card>
  );
}
