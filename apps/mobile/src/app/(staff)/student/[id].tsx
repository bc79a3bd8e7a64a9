import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MergeRow } from '@/components/merging/MergeRow';
import { StudentPrivacy } from '@/components/privacy/StudentPrivacy';
import { AddProjectButton } from '@/components/projects/AddProjectButton';
import { Guardians } from '@/components/students/Guardians';
import { IdCardButtons } from '@/components/students/IdCardButtons';
import { IdCardPreview } from '@/components/students/IdCardPreview';
import { StudentAttendance } from '@/components/students/StudentAttendance';
import { StudentCourses } from '@/components/students/StudentCourses';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useMakers } from '@/hooks/useProjects';
import { useStudentRecord } from '@/hooks/useStudents';

export default function StudentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const record = useStudentRecord(id);
  // From the device's own copy, so that a project can be added with no signal.
  const isHeld = useMakers([id]).length > 0;
  const { isCoordinator, hubs } = useActiveHub();
  const hub = hubs.find(({ hubId }) => hubId === record.data?.hubId);
  const canChange = isCoordinator && hub !== undefined;

  return (
    <Screen title={t('hub.students.one')} footer={isHeld && <AddProjectButton studentId={id} />}>
      <QueryView query={record}>
        {(student) => (
          <>
            <IdCardPreview hubName={hub?.hubName ?? ''} student={student} />
            <Row
              icon="albums-outline"
              tone="amber"
              title={t('hub.students.portfolio')}
              onPress={() => router.push(`/portfolio/${student.id}`)}
            />
            <StudentAttendance studentId={student.id} />
            <StudentCourses student={student} canChange={canChange} />
            {canChange && (
              <>
                <Guardians studentId={student.id} />
                <Section title={t('hub.idCards.one')}>
                  <IdCardButtons
                    hubId={student.hubId}
                    name={student.publicCode}
                    only={{ studentId: student.id }}
                  />
                </Section>
                <MergeRow student={student} />
              </>
            )}
            <StudentPrivacy studentId={student.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
