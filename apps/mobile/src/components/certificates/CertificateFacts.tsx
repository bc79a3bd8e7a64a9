import type { Certificate } from '@makerspace/domain/certificates/schemas';
import { groupVerifyCode } from '@makerspace/domain/certificates/verify-code';
import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

export function CertificateFacts({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    [t('certificates.facts.code'), groupVerifyCode(certificate.verifyCode)],
    [t('certificates.facts.issued'), format.day(dayOf(certificate.issuedAt))],
    [t('certificates.facts.hub'), `${certificate.hubName}, ${certificate.district}`],
    [t('certificates.facts.dates'), format.dayRange(certificate.startDate, certificate.endDate)],
    [t('certificates.facts.hours'), certificate.hoursTaught],
    [t('certificates.facts.issueReason'), certificate.issueReason],
    [t('certificates.facts.revokeReason'), certificate.revokeReason],
  ].filter(([, value]) => value);
  return (
    <Card>
      <Inline style={styles.facts}>
        {facts.map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <Text variant="caption" muted>
              {label}
            </Text>
            <Text variant="label" selectable>
              {value}
            </Text>
          </View>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'stretch' },
  fact: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
});
