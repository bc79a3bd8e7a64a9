import { pathOf } from '@makerspace/domain/api/address';
import type { Course } from '@makerspace/domain/courses/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileButtons } from '@/components/files/FileButtons';

/** The one PDF of a course's valid certificates. */
export function CourseFileButtons({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const path = pathOf('GET /courses/:id/certificates/pdf', { params: { id: course.id } });
  return (
    <FileButtons
      source={{ type: 'pdf', name: `${t('common.tabs.certificates')} ${course.title}`, path }}
      labels={{ open: t('certificates.file.open') }}
    />
  );
}
