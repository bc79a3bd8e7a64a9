import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

/** Badges for what is unusual about a session. Place it in an `Inline`. */
export function SessionFlags({ session }: { session: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  const { status, isSpecial } = session;
  return (
    <>
      {status === 'cancelled' && <Badge tone="danger" label={t('attendance.session.cancelled')} />}
      {status === 'changed' && <Badge tone="info" label={t('attendance.session.changed')} />}
      {isSpecial && <Badge tone="amber" icon="star" label={t('attendance.session.special')} />}
    </>
  );
}
