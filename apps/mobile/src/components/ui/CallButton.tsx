import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unbrokenPhone } from '@/lib/phone-text';
import { showFailure } from '@/store/show-failure';

import { Button } from './Button';

/** Opens the dialler on an E.164 number, which it also shows for a device that has none. */
export function CallButton({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="call-outline"
      label={t('followUp.call', { phone: unbrokenPhone(phone) })}
      onPress={() => openURL(`tel:${phone}`).catch(showFailure)}
    />
  );
}
