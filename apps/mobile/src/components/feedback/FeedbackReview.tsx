import type { ReviewFilter } from '@makerspace/domain/feedback/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Empty } from '@/components/ui/Empty';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useFeedbackNotes, useFeedbackSummary } from '@/hooks/useFeedback';

import { FeedbackNotes } from './FeedbackNotes';
import { RatingsCard } from './RatingsCard';
import { ReviewFilters } from './ReviewFilters';

export function FeedbackReview({ hubId }: { hubId: string }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ReviewFilter>({});
  const query = useFeedbackSummary(hubId, filter);
  // Asked for here so that it loads beside the summary, and not after it.
  const notes = useFeedbackNotes(hubId, filter);

  if (query.error?.code === 'forbidden') {
    return (
      <Empty
        icon="lock-closed-outline"
        title={t('family.review.closed')}
        message={t('family.review.closedHint')}
      />
    );
  }
  return (
    <QueryView
      query={query}
      isEmpty={({ courses }) => courses.length === 0}
      empty={{
        icon: 'star-outline',
        title: t('family.rating.empty'),
        message: t('family.review.emptyHint'),
      }}
    >
      {(summary) => (
        <>
          {summary.scope === 'own' && <Notice message={t('family.review.own')} />}
          <ReviewFilters summary={summary} filter={filter} onChange={setFilter} />
          <RatingsCard title={t('family.review.ofSessions')} ratings={summary.sessionRatings} />
          <RatingsCard title={t('family.review.ofCourses')} ratings={summary.courseRatings} />
          <Section title={t('family.review.notes')}>
            <FeedbackNotes notes={notes} courses={summary.courses} />
          </Section>
        </>
      )}
    </QueryView>
  );
}
