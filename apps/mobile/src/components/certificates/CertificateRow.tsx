import type { Certificate } from '@makerspace/domain/certificates/schemas';
import { groupVerifyCode } from '@makerspace/domain/certificates/verify-code';
import { dayOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/layout';

import { StatusBadge } from './StatusBadge';

export function CertificateRow({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      icon="ribbon"
      tone={certificate.status === 'valid' ? 'amber' : 'neutral'}
      title={certificate.courseTitle}
      subtitle={t('certificates.issuedOn', { date: format.day(dayOf(certificate.issuedAt)) })}
      onPress={() => router.push(`/certificate/${certificate.id}`)}
    >
      <Text variant="caption" muted>
        {groupVerifyCode(certificate.verifyCode)}
      </Text>
      <Inline style={styles.holder}>
        <Avatar avatarKey={certificate.avatarKey} size={24} />
        <Text variant="badge">{certificate.publicCode}</Text>
        <StatusBadge {...certificate} />
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({
  holder: { marginTop: space.xs },
});
