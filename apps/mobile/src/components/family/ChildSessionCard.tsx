import { takesApologies } from '@makerspace/domain/absences/rules';
import type { Child } from '@makerspace/domain/family/schemas';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSetApology } from '@/hooks/useFollowUp';
import { useNow } from '@/hooks/useNow';
import { showFailure } from '@/store/show-failure';
import { space } from '@/theme/layout';

import { SessionFlags } from './SessionFlags';

interface Props extends ComponentProps<typeof Row> {
  session: Child['upcoming'][number];
  studentId: string;
}

/** A child's session, with `children` as its first badges. Until it starts, it takes an apology. */
export function ChildSessionCard({ session, studentId, children, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const isOpen = takesApologies(session, useNow());
  const apology = useSetApology(session.id, studentId);
  const { hasApology } = session;
  return (
    <Card flush>
      <Row flat {...row}>
        <SessionFlags session={session}>
          {children}
          {isOpen && hasApology && <Badge tone="info" label={t('followUp.apology.sent')} />}
        </SessionFlags>
      </Row>
      {isOpen && (
        <Stack gap="sm" style={styles.apology}>
          {hasApology && (
            <Text variant="caption" muted>
              {t('followUp.apology.hint')}
            </Text>
          )}
          <Button
            variant="outline"
            testID="apology"
            label={t(hasApology ? 'followUp.apology.takeBack' : 'followUp.apology.send')}
            loading={apology.isPending}
            onPress={() => apology.mutate(!hasApology, { onError: showFailure })}
          />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ apology: { padding: space.lg, paddingTop: 0 } });
