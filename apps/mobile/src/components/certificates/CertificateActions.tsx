import { pathOf } from '@makerspace/domain/api/address';
import type { Certificate } from '@makerspace/domain/certificates/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileButtons } from '@/components/files/FileButtons';
import { Button } from '@/components/ui/Button';
import { useShareLink } from '@/hooks/useShareLink';

export function CertificateActions({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const share = useShareLink();
  const { id, publicCode, courseTitle, pdfSha256, verifyUrl } = certificate;
  const name = `${t('certificates.one')} ${publicCode} ${courseTitle}`;
  return (
    <FileButtons
      source={{
        type: 'pdf',
        name,
        path: pathOf('GET /certificates/:id/pdf', { params: { id } }),
        version: pdfSha256,
      }}
    >
      <Button
        grow
        variant="outline"
        icon="share-social-outline"
        label={t('common.share')}
        onPress={() => share(verifyUrl, `${t('certificates.one')}: ${courseTitle}`)}
      />
    </FileButtons>
  );
}
