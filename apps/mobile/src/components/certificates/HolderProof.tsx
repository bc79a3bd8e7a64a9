import { groupHolderCode } from '@makerspace/domain/certificates/holder-code';
import type { Certificate } from '@makerspace/domain/certificates/schemas';
import { groupVerifyCode } from '@makerspace/domain/certificates/verify-code';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useHolderProof } from '@/hooks/useCertificates';
import { useCountdown } from '@/hooks/useCountdown';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

/** Gets the short code by which a guardian shows that a nameless certificate is their child's. */
export function HolderProof({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const proof = useHolderProof(certificate.id);
  const countdown = useCountdown();
  const address = certificate.verifyUrl.replace(/\/\w+$/, '');

  function ask(): void {
    setIsOpen(true);
    proof.mutate(undefined, {
      onSuccess: ({ secondsLeft }) => countdown.start(secondsLeft * 1000),
    });
  }

  return (
    <>
      <Row
        icon="key-outline"
        tone="amber"
        title={t('certificates.proof.title')}
        subtitle={t('certificates.proof.hint')}
        onPress={ask}
      />
      {isOpen && (
        <Sheet
          title={t('certificates.proof.title')}
          subtitle={certificate.publicCode}
          onClose={() => setIsOpen(false)}
        >
          {proof.data && countdown.running ? (
            <View style={styles.well}>
              <Text variant="display" center selectable color={colors.primary} style={styles.code}>
                {groupHolderCode(proof.data.code)}
              </Text>
              <Text variant="small" center muted role="timer">
                {t('certificates.proof.timeLeft', { time: countdown.text })}
              </Text>
            </View>
          ) : (
            <>
              <FailureNotice error={proof.error} />
              {proof.data && <Notice tone="warning" message={t('certificates.proof.expired')} />}
              <Button
                label={t(proof.isError ? 'common.retry' : 'certificates.proof.again')}
                loading={proof.isPending}
                onPress={ask}
              />
            </>
          )}
          <Text variant="small">{t('certificates.proof.explanation')}</Text>
          <Text variant="label" selectable>
            {`${address}\n${groupVerifyCode(certificate.verifyCode)}`}
          </Text>
          <Text variant="caption" muted>
            {t('certificates.proof.privacy')}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  well: {
    gap: space.xs,
    paddingVertical: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.teal[50],
  },
  code: { letterSpacing: 4 },
});
