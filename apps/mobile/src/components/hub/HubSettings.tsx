import type { Hub } from '@makerspace/domain/hubs/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Toggle } from '@/components/ui/Toggle';
import { useChangeSettings } from '@/hooks/useHub';

/** Key it by the stored setting, so that a saved choice shows only until the device has it too. */
export function HubSettings({ hub }: { hub: Hub }): ReactElement {
  const { t } = useTranslation();
  const change = useChangeSettings(hub.id);
  const { trainersSeeFeedback } = { ...hub, ...(!change.error && change.variables) };
  return (
    <Card>
      <Toggle
        label={t('hub.settings.feedback')}
        hint={t('hub.settings.feedbackHint')}
        value={trainersSeeFeedback}
        disabled={change.isPending}
        onChange={(value) => change.mutate({ trainersSeeFeedback: value })}
      />
      <FailureNotice error={change.error} />
    </Card>
  );
}
