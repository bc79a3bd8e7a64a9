import type { CourseRecord } from '@makerspace/domain/courses/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OutdatedNotice } from '@/components/certificates/OutdatedNotice';
import { CourseSessions } from '@/components/courses/CourseSessions';
import { CourseStudents } from '@/components/courses/CourseStudents';
import { DeleteCourseButton } from '@/components/courses/DeleteCourseButton';
import { EditCourseSheet } from '@/components/courses/EditCourseSheet';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCourseRecord } from '@/hooks/useCourses';
import { useFormat } from '@/hooks/useFormat';

function Summary({ course }: { course: CourseRecord }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const students = course.enrollments.filter(({ endDate }) => !endDate).length;
  const sessions = course.sessions.filter(({ status }) => status !== 'cancelled').length;
  return (
    <Card>
      <Text variant="heading" heading={2}>
        {course.title}
      </Text>
      <Text variant="small" muted>
        {format.dayRange(course.startDate, course.endDate)}
      </Text>
      <Inline gap="xs">
        <Badge label={t('hub.students.count', { count: students })} />
        <Badge label={t('hub.courses.sessionCount', { count: sessions })} />
      </Inline>
    </Card>
  );
}

export default function CourseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const record = useCourseRecord(id);
  const [isEditing, setIsEditing] = useState(false);
  const edit = record.data && (
    <IconButton
      icon="create-outline"
      label={t('hub.courses.edit')}
      onPress={() => setIsEditing(true)}
    />
  );

  return (
    <Screen title={t('hub.courses.one')} actions={edit}>
      <QueryView query={record}>
        {(course) => (
          <>
            <Summary course={course} />
            <OutdatedNotice courseId={id} />
            <Card flush>
              <Row
                flat
                icon="grid-outline"
                title={t('hub.courses.register')}
                onPress={() => router.push(`/course-register/${id}`)}
              />
              <Row
                flat
                icon="ribbon-outline"
                tone="amber"
                title={t('hub.menu.certificates')}
                subtitle={t('hub.courses.needs', { percent: course.certThresholdPct })}
                onPress={() => router.push(`/issue-certificates/${id}`)}
              />
              <Row
                flat
                icon="repeat"
                tone="info"
                title={t('term.course.repeat')}
                subtitle={t('term.course.repeatHint')}
                onPress={() => router.push(`/courses/new?repeat=${id}`)}
              />
            </Card>
            <CourseSessions course={course} />
            <CourseStudents course={course} />
            <DeleteCourseButton course={course} />
            {isEditing && <EditCourseSheet course={course} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
