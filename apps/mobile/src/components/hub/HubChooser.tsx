import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/Choice';
import { useActiveHub } from '@/hooks/useActiveHub';

export function HubChooser(): ReactElement | null {
  const { t } = useTranslation();
  const { hubId, hubs, choose } = useActiveHub();
  if (hubs.length < 2) return null;
  const options = hubs.map((hub) => ({ value: hub.hubId, label: hub.hubName }));
  return (
    <Choice
      hideLabel
      label={t('common.tabs.hub')}
      options={options}
      value={hubId}
      onChange={choose}
    />
  );
}
