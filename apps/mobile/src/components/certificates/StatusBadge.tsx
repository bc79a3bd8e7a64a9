import type { Certificate } from '@makerspace/domain/certificates/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

export function StatusBadge({ status }: Pick<Certificate, 'status'>): ReactElement {
  const { t } = useTranslation();
  return status === 'valid' ? (
    <Badge tone="success" icon="shield-checkmark" label={t('certificates.valid')} />
  ) : (
    <Badge tone="danger" icon="close-circle" label={t('certificates.revoked')} />
  );
}
