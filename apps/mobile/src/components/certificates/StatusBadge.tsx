import type { Certificate } from '@makerspace/domain/certificates/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

export function StatusBadge({ status, isReplaced }: Certificate): ReactElement {
  const { t } = useTranslation();
  if (isReplaced)
    return <Badge tone="warning" icon="swap-horizontal" label={t('certificates.replaced')} />;
  return status === 'valid' ? (
    <Badge tone="success" icon="shield-checkmark" label={t('certificates.valid')} />
  ) : (
    <Badge tone="danger" icon="close-circle" label={t('certificates.revoked')} />
  );
}
