import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useReviewCounts } from '@/hooks/useAttendanceReports';

const REVIEWS = [
  { name: 'held', icon: 'hand-left-outline', href: '/held-marks' },
  { name: 'newcomers', icon: 'person-add-outline', href: '/newcomers' },
  { name: 'extraClasses', icon: 'calendar-outline', href: '/extra-classes' },
] as const;

function HubReviews({ hubId, hubName }: { hubId: string; hubName: string }): ReactElement | null {
  const { t } = useTranslation();
  const { hubs, choose } = useActiveHub();
  const counts = useReviewCounts(hubId).data;
  const waiting = REVIEWS.filter(({ name }) => counts?.[name]);
  if (!counts || waiting.length === 0) return null;
  return (
    <Card flush>
      {waiting.map(({ name, icon, href }) => (
        <Row
          key={name}
          flat
          testID={`review-${name}`}
          icon={icon}
          tone="warning"
          title={t(`reports.waiting.${name}`, { count: counts[name] })}
          subtitle={hubs.length > 1 ? hubName : undefined}
          onPress={() => {
            choose(hubId);
            router.push(href);
          }}
        />
      ))}
    </Card>
  );
}

/** What waits for a coordinator in each of their hubs. Anyone else is shown nothing. */
export function ReviewNotices(): ReactElement[] {
  const { hubs, isCoordinator } = useActiveHub();
  return isCoordinator ? hubs.map((hub) => <HubReviews key={hub.hubId} {...hub} />) : [];
}
