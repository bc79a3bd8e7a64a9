import type { MissingRegister } from '@makerspace/domain/attendance/report-schemas';
import { formatPhone } from '@makerspace/domain/phone';
import { sessionName } from '@makerspace/domain/sessions/name';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

export function MissingRegisterRow({
  session,
  trainerPhone,
  marked,
  rosterSize,
}: MissingRegister): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      title={sessionName(session)}
      subtitle={format.dateTimeRange(session.startsAt, session.endsAt)}
      icon="clipboard-outline"
      tone="warning"
      onPress={() => router.push(`/session/${session.id}`)}
    >
      <Inline>
        <Badge
          tone="warning"
          label={t('attendance.session.marked', { marked, total: rosterSize })}
        />
        {trainerPhone && (
          <Text variant="caption" muted>
            {t('reports.missing.trainer', { phone: formatPhone(trainerPhone) })}
          </Text>
        )}
      </Inline>
    </Row>
  );
}
