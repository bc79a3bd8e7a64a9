import type { Certificate } from '@makerspace/domain/certificates/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radius, shadow, space } from '@/theme/layout';

import { StatusBadge } from './StatusBadge';

/** The certificate in small, framed like the printed one. */
export function CertificateFace({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const isValid = certificate.status === 'valid';
  const accent = { borderColor: isValid ? colors.amber.main : colors.border };
  return (
    <View style={[styles.frame, { borderColor: isValid ? colors.primary : colors.outline }]}>
      <View style={[styles.sheet, accent]}>
        <View style={[styles.medal, accent]}>
          <Avatar avatarKey={certificate.avatarKey} size={80} />
        </View>
        <Text variant="heading" center>
          {certificate.publicCode}
        </Text>
        {isValid && (
          <Text variant="small" muted center>
            {t('certificates.completed')}
          </Text>
        )}
        <Text
          variant="title"
          heading={2}
          center
          muted={!isValid}
          color={isValid ? colors.primary : undefined}
        >
          {certificate.courseTitle}
        </Text>
        {certificate.summary ? (
          <Text variant="small" center>
            {certificate.summary}
          </Text>
        ) : null}
        <Inline style={styles.badges}>
          <StatusBadge {...certificate} />
          {certificate.isSpecimen && <Badge tone="amber" label={t('certificates.specimen')} />}
        </Inline>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: space.xs,
    borderWidth: 6,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
    ...shadow.hero,
  },
  sheet: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  medal: {
    alignSelf: 'center',
    marginBottom: space.sm,
    padding: 3,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
  badges: { justifyContent: 'center', marginTop: space.sm },
});
