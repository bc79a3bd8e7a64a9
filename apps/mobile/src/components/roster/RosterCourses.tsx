import { withAnswers } from '@makerspace/domain/roster/answers';
import { router, useNavigation } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseChoice } from '@/components/courses/CourseChoice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { DateField } from '@/components/ui/DateField';
import { ShowMore } from '@/components/ui/ShowMore';
import { useCourseLabel } from '@/hooks/useCourseLabel';
import { useHubDetails } from '@/hooks/useHub';
import { useNow } from '@/hooks/useNow';
import type { Preview } from '@/hooks/useRosterImport';
import { currentCourses } from '@/lib/courses';

export function RosterCourses(props: Preview & { hubId: string }): ReactElement {
  const { hubId, request, result, onChange } = props;
  const { t } = useTranslation();
  const labelOf = useCourseLabel();
  const courses = currentCourses(useHubDetails(hubId).data?.courses ?? [], useNow());
  const options = [
    ...courses.map((course) => ({ value: course.id, label: labelOf(course) })),
    { value: 'none', label: t('roster.noCourse') },
  ];
  const latestStart = result.startDates
    .map(({ startDate }) => startDate)
    .sort()
    .pop();

  // A course that was added on the screen above this one may be the one that the file names.
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => onChange((last) => ({ ...last }))),
    [navigation, onChange],
  );

  return (
    <>
      <ShowMore items={result.courses.filter(({ doubt }) => doubt)} first={5}>
        {({ key, title, courseId, doubt, isAnswered }) => (
          <Card key={key}>
            <Choice
              label={t('roster.whichCourse', { title })}
              hint={doubt && !isAnswered ? t(`roster.remarks.${doubt}`) : undefined}
              options={options}
              value={courseId ?? (isAnswered ? 'none' : null)}
              onChange={(value) =>
                onChange((last) => ({
                  ...last,
                  courses: withAnswers(last.courses, { [key]: value }),
                }))
              }
            />
            <Button
              variant="outline"
              icon="add"
              label={t('hub.courses.add')}
              onPress={() => router.push('/courses/new')}
            />
          </Card>
        )}
      </ShowMore>
      <CourseChoice
        hubId={hubId}
        label={t('roster.enrolIn')}
        none={t('roster.noCourse')}
        value={request.courseId}
        onChange={(courseId) => onChange((last) => ({ ...last, courseId }))}
      />
      {latestStart && (
        <DateField
          label={t('roster.from')}
          value={latestStart}
          onChange={(from) => onChange((last) => ({ ...last, from }))}
        />
      )}
    </>
  );
}
