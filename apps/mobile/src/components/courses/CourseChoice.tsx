import type { ReactElement } from 'react';

import { Choice } from '@/components/ui/Choice';
import { useCourseLabel } from '@/hooks/useCourseLabel';
import { useHubDetails } from '@/hooks/useHub';
import { useNow } from '@/hooks/useNow';
import { currentCourses } from '@/lib/courses';

interface Props {
  hubId: string;
  label: string;
  /** The words for choosing no course. */
  none: string;
  value: string | undefined;
  onChange: (courseId: string | undefined) => void;
}

/** One of the hub's current courses, or none. A hub without any gets no question. */
export function CourseChoice({ hubId, label, none, value, onChange }: Props): ReactElement | null {
  const courses = currentCourses(useHubDetails(hubId).data?.courses ?? [], useNow());
  const labelOf = useCourseLabel();
  if (courses.length === 0) return null;
  const options = courses.map((course) => ({ value: course.id, label: labelOf(course) }));
  return (
    <Choice
      label={label}
      options={[{ value: '', label: none }, ...options]}
      value={value ?? ''}
      onChange={(courseId) => onChange(courseId || undefined)}
    />
  );
}
