import type { Certificate } from '@makerspace/domain/certificates/schemas';
import { dayOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';

export function RevokedNotice({ revokedAt, replacedBy }: Certificate): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!revokedAt) return null;
  const date = format.day(dayOf(revokedAt));
  if (!replacedBy) return <Notice tone="danger" message={t('certificates.revokedOn', { date })} />;
  return (
    <Notice tone="warning" message={t('certificates.replacedOn', { date })}>
      <Button
        variant="outline"
        label={t('certificates.openNew')}
        onPress={() => router.replace(`/certificate/${replacedBy}`)}
      />
    </Notice>
  );
}
