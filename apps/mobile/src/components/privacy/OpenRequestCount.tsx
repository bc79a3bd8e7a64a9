import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useNow } from '@/hooks/useNow';
import { useHubRequests } from '@/hooks/usePrivacy';

export function OpenRequestCount(): ReactElement | null {
  const today = dayOf(useNow());
  const requests = useHubRequests(useActiveHub().hubId).data?.items ?? [];
  const open = requests.filter(({ status }) => status === 'open');
  if (open.length === 0) return null;
  const isOverdue = open.some(({ dueDate }) => dueDate < today);
  return (
    <Badge
      tone={isOverdue ? 'danger' : 'warning'}
      icon={isOverdue ? 'alert-circle' : 'time-outline'}
      label={String(open.length)}
    />
  );
}
