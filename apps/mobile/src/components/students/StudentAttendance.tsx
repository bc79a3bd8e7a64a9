import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TermCard } from '@/components/family/TermCard';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { termsOf, useChildCalendar } from '@/hooks/useChildRecords';
import { useFormat } from '@/hooks/useFormat';

const LATEST_MARKS = 6;

/** From the family's own calendar, so that staff and guardians quote the same figures. */
export function StudentAttendance({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const calendar = useChildCalendar(studentId);
  const marked = calendar.data?.items.flatMap(({ id, mark, status, startsAt }) =>
    mark && status !== 'cancelled' ? { id, mark, day: format.day(dayOf(startsAt), 'short') } : [],
  );
  return (
    <Section title={t('common.tabs.attendance')}>
      <QueryView
        compact
        query={calendar}
        isEmpty={({ terms, next }) => terms.length === 0 && !next}
        empty={{ icon: 'stats-chart-outline', title: t('family.terms.empty') }}
      >
        {() => (
          <>
            {marked?.[0] && (
              <Card>
                <Text variant="strong">{t('followUp.latestMarks')}</Text>
                <Inline gap="xs">
                  {marked.slice(0, LATEST_MARKS).map(({ id, mark, day }) => (
                    <Badge
                      key={id}
                      {...MARK_LOOK[mark]}
                      label={`${day} · ${t(`common.marks.${mark}`)}`}
                    />
                  ))}
                </Inline>
              </Card>
            )}
            <ShowMore items={termsOf(calendar)} first={2} pages={calendar}>
              {(term) => <TermCard key={term.courseId} term={term} />}
            </ShowMore>
          </>
        )}
      </QueryView>
    </Section>
  );
}
