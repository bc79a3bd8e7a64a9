import type { StudentRecord } from '@makerspace/domain/students/schemas';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';

import { MergeSheet } from './MergeSheet';

/** On a student's screen, which afterwards shows whichever record was kept. */
export function MergeRow({ student }: { student: StudentRecord }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const codes = student.formerly?.map(({ publicCode }) => publicCode).join(', ');
  return (
    <>
      <Row
        icon="people-outline"
        title={t('reports.merge.title')}
        subtitle={codes ? t('reports.merge.formerly', { codes }) : t('reports.merge.hint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MergeSheet
          student={student}
          hubId={student.hubId}
          onMerged={(id) => router.setParams({ id })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
