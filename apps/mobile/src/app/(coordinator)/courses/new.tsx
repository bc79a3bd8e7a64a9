import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewCourseForm } from '@/components/courses/NewCourseForm';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCourseRecord } from '@/hooks/useCourses';

/** `repeat` is the id of a course to run again. */
export default function NewCourseScreen(): ReactElement {
  const { t } = useTranslation();
  const { repeat } = useLocalSearchParams<{ repeat?: string }>();
  const earlier = useCourseRecord(repeat);
  if (!repeat || earlier.data) return <NewCourseForm earlier={earlier.data} />;
  return (
    <Screen title={t('term.course.repeat')}>
      <QueryView query={earlier}>{() => null}</QueryView>
    </Screen>
  );
}
