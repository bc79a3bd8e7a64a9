import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { ReactElement } from 'react';

import { useManualIssue } from '@/hooks/useCertificates';

import { ReasonSheet } from './ReasonSheet';

interface Props {
  courseId: string;
  student: StudentBadge;
  onClose: () => void;
}

export function ManualIssueSheet({ courseId, student, onClose }: Props): ReactElement {
  const { mutateAsync } = useManualIssue(courseId, student.id);
  return (
    <ReasonSheet
      action="manual"
      publicCode={student.publicCode}
      onSubmit={mutateAsync}
      onClose={onClose}
    />
  );
}
