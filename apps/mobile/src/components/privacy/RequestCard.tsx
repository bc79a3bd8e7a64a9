import type { DataRequest } from '@makerspace/domain/privacy/schemas';
import { dayOf } from '@makerspace/domain/time';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

import { ChildLine } from './ChildLine';

interface Props {
  request: DataRequest;
  children?: ReactNode;
}

export function RequestCard({ request, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { student, kind, note, status, answer, dueDate, createdAt } = request;
  const isOverdue = dueDate < dayOf(useNow());

  return (
    <Card>
      <ChildLine student={student} subtitle={format.day(dayOf(createdAt))} />
      <Inline gap="xs">
        <Badge label={t(`privacy.kind.${kind}`)} />
        {status === 'open' ? (
          <Badge
            tone={isOverdue ? 'danger' : 'warning'}
            icon={isOverdue ? 'alert-circle' : 'time-outline'}
            label={t(`privacy.requests.${isOverdue ? 'overdue' : 'due'}`, {
              day: format.day(dueDate),
            })}
          />
        ) : (
          <Badge
            tone={status === 'done' ? 'success' : 'neutral'}
            label={t(`privacy.requests.${status}`)}
          />
        )}
      </Inline>
      {note ? <Text>{note}</Text> : null}
      <Notice tone="neutral" icon="chatbubble-outline" message={answer} />
      {children}
    </Card>
  );
}
