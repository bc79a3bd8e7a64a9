import type { Child, ChildSession } from '@makerspace/domain/family/schemas';
import { sessionName } from '@makerspace/domain/sessions/name';
import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useChildCalendar } from '@/hooks/useChildRecords';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

/** The last that was set, and the last of each other course that meets again soon. */
function latestOf(newestFirst: ChildSession[], { upcoming }: Child, now: number): ChildSession[] {
  const set = newestFirst.filter((it) => it.homework && dayOf(it.startsAt) <= dayOf(now));
  const courseIds = new Set([...set.slice(0, 1), ...upcoming].map((it) => it.courseId));
  return [...courseIds].flatMap((id) => set.find((it) => it.courseId === id) ?? []);
}

export function LatestHomework({ child }: { child: Child }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = latestOf(useChildCalendar(child.id).data?.items ?? [], child, useNow());
  if (latest.length === 0) return null;
  return (
    <Section title={t('followUp.home.homework')}>
      {latest.map((session) => (
        <Card key={session.id} testID="latest-homework">
          <Text selectable>{session.homework}</Text>
          <Text variant="caption" muted>
            {t('followUp.home.setOn', {
              name: sessionName(session),
              day: format.day(dayOf(session.startsAt), 'weekday'),
            })}
          </Text>
        </Card>
      ))}
    </Section>
  );
}
