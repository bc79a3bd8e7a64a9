import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

/** What is unusual about a session, if anything is. */
export function SessionBadges({
  status,
  isSpecial,
  extra,
  closureReason,
}: SessionSummary): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {status === 'cancelled' && <Badge tone="danger" label={t('attendance.session.cancelled')} />}
      {closureReason !== undefined && (
        <Badge tone="neutral" icon="lock-closed-outline" label={closureReason} />
      )}
      {Boolean(extra) && <Badge tone="neutral" label={t('term.extra')} />}
      {status === 'changed' && <Badge tone="info" label={t('attendance.session.changed')} />}
      {isSpecial && <Badge tone="amber" icon="star" label={t('attendance.session.special')} />}
    </>
  );
}
