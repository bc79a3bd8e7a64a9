import { canBeCovered } from '@makerspace/domain/covers/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useOpenCovers } from '@/hooks/useCovers';
import { useNow } from '@/hooks/useNow';

/** How many of a hub's sessions need cover. It takes no room while none does. */
export function CoverCount({ hubId }: { hubId: string }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const covers = useOpenCovers().data?.items.filter(
    ({ session }) => session.hubId === hubId && canBeCovered(session, now),
  );
  if (!covers?.length) return null;
  return (
    <Row
      icon="swap-horizontal"
      tone="warning"
      title={t('staff.cover.title')}
      trailing={<Badge tone="warning" label={String(covers.length)} />}
      onPress={() => router.navigate('/today')}
    />
  );
}
