import type { Day } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Empty } from '@/components/ui/Empty';
import { NextPage } from '@/components/ui/NextPage';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { termsOf, useChildCalendar } from '@/hooks/useChildRecords';

import { AttendanceCalendar } from './AttendanceCalendar';
import { TermCard } from './TermCard';

interface Props {
  studentId: string;
  day: Day | undefined;
  onDayChange: (day: Day) => void;
}

export function ChildAttendance({ studentId, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const calendar = useChildCalendar(studentId);
  const terms = termsOf(calendar);
  return (
    <QueryView query={calendar}>
      {({ next }) => (
        <>
          <AttendanceCalendar studentId={studentId} calendar={calendar} {...choice} />
          <Section title={t('family.terms.title')}>
            {terms.map((term) => (
              <TermCard key={term.courseId} term={term} />
            ))}
            <NextPage query={calendar} />
            {terms.length === 0 && !next ? (
              <Empty
                compact
                icon="stats-chart-outline"
                title={t('family.terms.empty')}
                message={t('family.terms.emptyHint')}
              />
            ) : (
              <Text variant="caption" muted>
                {t('family.terms.rule')}
              </Text>
            )}
          </Section>
        </>
      )}
    </QueryView>
  );
}
