import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackReview } from '@/components/feedback/FeedbackReview';
import { Screen } from '@/components/ui/Screen';
import { useActiveHub } from '@/hooks/useActiveHub';

export default function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  return (
    <Screen title={t('family.review.title')} subtitle={hubName}>
      <FeedbackReview key={hubId} hubId={hubId} />
    </Screen>
  );
}
