import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateActions } from '@/components/certificates/CertificateActions';
import { CertificateFace } from '@/components/certificates/CertificateFace';
import { CertificateFacts } from '@/components/certificates/CertificateFacts';
import { CorrectButton } from '@/components/certificates/CorrectButton';
import { HolderProof } from '@/components/certificates/HolderProof';
import { RevokeButton } from '@/components/certificates/RevokeButton';
import { RevokedNotice } from '@/components/certificates/RevokedNotice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useCertificate } from '@/hooks/useCertificates';
import { useLanguage } from '@/hooks/useLanguage';
import { useSessionStore } from '@/store/session.store';
import { showFailure } from '@/store/show-failure';

export default function CertificateScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const role = useSessionStore(({ activeRole }) => activeRole);
  return (
    <Screen title={t('certificates.one')}>
      <QueryView query={useCertificate(id)}>
        {(certificate) => (
          <>
            <CertificateFace certificate={certificate} />
            <RevokedNotice {...certificate} />
            {!certificate.revokedAt && <CertificateActions certificate={certificate} />}
            {!certificate.revokedAt && role === 'parent' && (
              <HolderProof certificate={certificate} />
            )}
            <CertificateFacts certificate={certificate} />
            <Row
              icon="qr-code-outline"
              title={t('certificates.page')}
              subtitle={t('certificates.pageHint')}
              onPress={() =>
                openURL(`${certificate.verifyUrl}?lang=${language}`).catch(showFailure)
              }
            />
            {role === 'coordinator' && certificate.canRevoke && (
              <>
                <CorrectButton courseId={certificate.courseId} only={certificate} />
                <RevokeButton certificate={certificate} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
