import type { Day } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useChildAttendance, useChildSessions } from '@/hooks/useChildRecords';

import { AttendanceCalendar } from './AttendanceCalendar';
import { TermCard } from './TermCard';

interface Props {
  studentId: string;
  day: Day | undefined;
  onDayChange: (day: Day) => void;
}

export function ChildAttendance({ studentId, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const sessions = useChildSessions(studentId);
  const attendance = useChildAttendance(studentId);
  return (
    <QueryView query={sessions}>
      {({ items }) => (
        <>
          <AttendanceCalendar sessions={items} {...choice} />
          <Section title={t('family.terms.title')}>
            <QueryView
              compact
              query={attendance}
              empty={{
                icon: 'stats-chart-outline',
                title: t('family.terms.empty'),
                message: t('family.terms.emptyHint'),
              }}
            >
              {({ terms }) => (
                <>
                  {terms.map((term) => (
                    <TermCard key={term.courseId} term={term} />
                  ))}
                  <Text variant="caption" muted>
                    {t('family.terms.rule')}
                  </Text>
                </>
              )}
            </QueryView>
          </Section>
        </>
      )}
    </QueryView>
  );
}
