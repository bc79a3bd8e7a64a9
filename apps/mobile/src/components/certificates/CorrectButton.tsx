import type { Certificate } from '@makerspace/domain/certificates/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { useCandidates } from '@/hooks/useCertificates';

import { CorrectionSheet } from './CorrectionSheet';

interface Props {
  courseId: string;
  /** Without it, the whole course's certificates are corrected. */
  only?: Certificate;
  /** Hides the button alone, so that an open sheet keeps what was typed. */
  isHidden?: boolean;
}

export function CorrectButton({ courseId, only, isHidden }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: roll, error, isFetching, refetch } = useCandidates(courseId);
  const isWaiting = isOpen && !roll;
  return (
    <>
      {!isHidden && (
        <Button
          variant="outline"
          icon="create-outline"
          label={t('certificates.correct.title')}
          loading={isWaiting && isFetching}
          onPress={() => {
            setIsOpen(true);
            if (!roll) void refetch();
          }}
        />
      )}
      {isWaiting && <FailureNotice error={error} />}
      {isOpen && roll && (
        <CorrectionSheet roll={roll} only={only} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
