import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/Choice';
import { PickerField } from '@/components/ui/PickerField';
import { useActiveHub } from '@/hooks/useActiveHub';

const MOST_CHIPS = 2;

export function HubChooser(): ReactElement | null {
  const { t } = useTranslation();
  const { hubId, hubName, hubs, choose } = useActiveHub();
  if (hubs.length < 2) return null;
  const label = t('common.tabs.hub');
  const chips = (close?: () => void): ReactElement => (
    <Choice
      hideLabel
      label={label}
      options={hubs.map((hub) => ({ value: hub.hubId, label: hub.hubName }))}
      value={hubId}
      onChange={(chosen) => {
        choose(chosen);
        close?.();
      }}
    />
  );
  if (hubs.length <= MOST_CHIPS) return chips();
  return (
    <PickerField icon="business-outline" label={label} shown={hubName}>
      {chips}
    </PickerField>
  );
}
