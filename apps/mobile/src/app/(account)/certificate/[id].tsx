import { dayOf } from '@makerspace/domain/time';
import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateActions } from '@/components/certificates/CertificateActions';
import { CertificateFace } from '@/components/certificates/CertificateFace';
import { CertificateFacts } from '@/components/certificates/CertificateFacts';
import { RevokeButton } from '@/components/certificates/RevokeButton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useCertificate } from '@/hooks/useCertificates';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { useSessionStore } from '@/store/session.store';
import { showFailure } from '@/store/show-failure';

export default function CertificateScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isCoordinating = useSessionStore(({ activeRole }) => activeRole === 'coordinator');
  return (
    <Screen title={t('certificates.one')}>
      <QueryView query={useCertificate(id)}>
        {(certificate) => (
          <>
            <CertificateFace certificate={certificate} />
            {certificate.revokedAt ? (
              <Notice
                tone="danger"
                message={t('certificates.revokedOn', {
                  date: format.day(dayOf(certificate.revokedAt)),
                })}
              />
            ) : (
              <CertificateActions certificate={certificate} />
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
            {isCoordinating && certificate.canRevoke && <RevokeButton certificate={certificate} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
