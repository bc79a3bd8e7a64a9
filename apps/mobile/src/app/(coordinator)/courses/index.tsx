import type { Course } from '@makerspace/domain/courses/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useFormat } from '@/hooks/useFormat';
import { useHubDetails } from '@/hooks/useHub';
import { useNow } from '@/hooks/useNow';
import { currentCourses, endedCourses } from '@/lib/courses';

interface GroupProps {
  group: 'current' | 'ended';
  courses: Course[];
}

function CourseGroup({ group, courses }: GroupProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (courses.length === 0) return null;
  return (
    <Section title={t(`hub.courses.${group}`)}>
      <ShowMore items={courses}>
        {({ id, title, startDate, endDate }) => (
          <Row
            key={id}
            icon="school-outline"
            tone={group === 'current' ? 'brand' : 'neutral'}
            title={title}
            subtitle={format.dayRange(startDate, endDate)}
            onPress={() => router.push(`/courses/${id}`)}
          />
        )}
      </ShowMore>
    </Section>
  );
}

export default function CoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const details = useHubDetails(hubId);
  const now = useNow();
  return (
    <Screen
      title={t('hub.menu.courses')}
      subtitle={hubName}
      onRefresh={details.refetch}
      footer={
        <Button
          icon="add"
          label={t('hub.courses.add')}
          onPress={() => router.push('/courses/new')}
        />
      }
    >
      <QueryView
        query={details}
        isEmpty={({ courses }) => courses.length === 0}
        empty={{
          icon: 'school-outline',
          title: t('hub.courses.empty'),
          message: t('hub.courses.emptyHint'),
        }}
      >
        {({ courses }) => (
          <>
            <CourseGroup group="current" courses={currentCourses(courses, now)} />
            <CourseGroup group="ended" courses={endedCourses(courses, now)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
