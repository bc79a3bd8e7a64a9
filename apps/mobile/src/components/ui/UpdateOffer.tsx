import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { applyUpdate, useUpdateStore } from '@/services/update.service';

import { Button } from './Button';
import { Notice } from './Notice';

/** For the tabs' screens, where a reload interrupts no register and no form. */
export function UpdateOffer(): ReactElement | null {
  const { t } = useTranslation();
  const isReady = useUpdateStore((state) => state.isReady);
  if (!isReady) return null;
  return (
    <Notice title={t('browser.update.title')} message={t('browser.update.message')}>
      <Button variant="outline" label={t('browser.update.apply')} onPress={applyUpdate} />
    </Notice>
  );
}
