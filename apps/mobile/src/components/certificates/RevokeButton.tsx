import type { Certificate } from '@makerspace/domain/certificates/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useRevocation } from '@/hooks/useCertificates';

import { ReasonSheet } from './ReasonSheet';

export function RevokeButton({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const { mutateAsync } = useRevocation(certificate.id);
  return (
    <>
      <Button
        variant="danger"
        icon="close-circle-outline"
        label={t('certificates.revoke.title')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ReasonSheet
          action="revoke"
          publicCode={certificate.publicCode}
          onSubmit={mutateAsync}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
