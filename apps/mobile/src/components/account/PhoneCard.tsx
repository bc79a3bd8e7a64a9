import { formatPhone } from '@makerspace/domain/phone';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionCard';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/store/confirm.store';

import { PhoneSheet } from './PhoneSheet';

export function PhoneCard({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const [changing, setChanging] = useState(false);

  const explainRemoval = async (): Promise<void> => {
    const offer = {
      title: t('account.phone.keptTitle'),
      message: t('account.errors.phone_required'),
      confirmLabel: t('account.phone.closeAccount'),
      cancelLabel: t('account.phone.keep'),
      destructive: true,
    };
    if (await confirm(offer)) router.push('/my-data');
  };
  return (
    <>
      <ActionCard
        testID="phone-card"
        icon="call-outline"
        title={formatPhone(phone)}
        subtitle={t('account.phone.purpose')}
        buttons={
          <>
            <Button
              grow
              variant="secondary"
              label={t('account.phone.change')}
              onPress={() => setChanging(true)}
            />
            <Button
              grow
              variant="ghost"
              label={t('account.phone.remove')}
              onPress={explainRemoval}
            />
          </>
        }
      />
      {changing && <PhoneSheet onClose={() => setChanging(false)} />}
    </>
  );
}
