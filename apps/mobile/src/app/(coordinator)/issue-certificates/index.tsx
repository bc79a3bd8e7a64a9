import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseRows } from '@/components/certificates/CourseRows';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useCertificateCourses } from '@/hooks/useCertificates';

const COURSES_A_PAGE = 10;

export default function CertificateCoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const [limit, setLimit] = useState(COURSES_A_PAGE);
  return (
    <Screen title={t('certificates.issue.title')} subtitle={hubName}>
      <QueryView
        query={useCertificateCourses(hubId, limit)}
        isEmpty={({ ended, running }) => ended.length + running.length === 0}
        empty={{
          icon: 'ribbon-outline',
          title: t('certificates.issue.noCourses'),
          message: t('certificates.issue.noCoursesHint'),
        }}
      >
        {(courses) => <CourseRows {...courses} onMore={() => setLimit(limit + COURSES_A_PAGE)} />}
      </QueryView>
    </Screen>
  );
}
