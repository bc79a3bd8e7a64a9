import { needsReplacing } from '@makerspace/domain/certificates/standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useCandidates } from '@/hooks/useCertificates';

import { CorrectButton } from './CorrectButton';

export function OutdatedNotice({ courseId }: { courseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const count = useCandidates(courseId).data?.items.filter(needsReplacing).length;
  if (!count) return null;
  return (
    <Notice tone="warning" message={t('certificates.correct.outdated', { count })}>
      <CorrectButton courseId={courseId} />
    </Notice>
  );
}
