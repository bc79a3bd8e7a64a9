import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

/** What is unusual about a session, if anything is. */
export function SessionBadges({ status, isSpecial }: SessionSummary): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {status === 'cancelled' && <Badge tone="danger" label={t('attendance.session.cancelled')} />}
      {status === 'changed' && <Badge tone="info" label={t('attendance.session.changed')} />}
      {isSpecial && <Badge tone="amber" icon="star" label={t('attendance.session.special')} />}
    </>
  );
}
