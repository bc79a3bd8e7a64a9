import type { Mark } from '@makerspace/domain/attendance/marks';
import type { HistoryEntry } from '@makerspace/domain/attendance/schemas';
import { formatPhone } from '@makerspace/domain/phone';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { MarkBadge } from '@/components/ui/MarkBadge';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useMarkHistory } from '@/hooks/useMarkHistory';
import { useShown, useSubjects } from '@/hooks/useRegister';
import { asMark } from '@/lib/marks';
import { useSessionStore } from '@/store/session.store';

import { StatusLine } from './StatusLine';

interface EntryProps {
  mark: Mark | null;
  state: ReactNode;
  facts: (string | false | null)[];
}

function Entry({ mark, state, facts }: EntryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="history-entry">
      <Inline style={styles.head}>
        {mark ? (
          <MarkBadge mark={mark} />
        ) : (
          <Badge tone="neutral" label={t('attendance.history.cleared')} />
        )}
        {state}
      </Inline>
      <Stack gap="xs">
        {facts.filter(Boolean).map((fact) => (
          <Text key={String(fact)} variant="small" muted>
            {fact}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}

function StoredEntry({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = useSessionStore(({ user }) => user?.id === entry.markedBy);
  const colleague = entry.markedByPhone
    ? t('attendance.history.by', { phone: formatPhone(entry.markedByPhone) })
    : t('attendance.history.byFormer');
  return (
    <Entry
      mark={entry.mark ?? null}
      state={
        <Text variant="label" muted={entry.status !== 'applied'}>
          {t(`attendance.history.${entry.decision ?? entry.status}`)}
        </Text>
      }
      facts={[
        isOwn ? t('attendance.history.byYou') : colleague,
        t('attendance.history.made', { time: format.dateTime(entry.clientMarkedAt) }),
        t('attendance.history.received', { time: format.dateTime(entry.syncedAt) }),
        entry.fill && t('attendance.history.fill'),
        entry.doubtful && t('attendance.history.doubtful'),
        entry.reason && t(`attendance.reasons.${entry.reason}`),
      ]}
    />
  );
}

interface Props {
  sessionId: string;
  student: StudentBadge;
  onClose: () => void;
}

const arrival = (entry: HistoryEntry): string => entry.syncedAt + entry.clientMarkedAt;

export function MarkHistorySheet({ sessionId, student, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const history = useMarkHistory(sessionId, student.id);
  const lookUp = useSubjects(sessionId);
  const { standing, status } = useShown(lookUp(student.id));
  return (
    <Sheet title={student.publicCode} subtitle={t('attendance.history.title')} onClose={onClose}>
      <Stack>
        {standing?.item && status && (
          <Entry
            mark={asMark(standing.value)}
            state={<StatusLine status={status} />}
            facts={[
              t('attendance.history.byYou'),
              t('attendance.history.made', { time: format.dateTime(standing.stamp) }),
            ]}
          />
        )}
        <QueryView
          compact
          query={history}
          empty={{ icon: 'time-outline', title: t('attendance.history.none') }}
        >
          {({ items }) =>
            [...items]
              .sort((a, b) => (arrival(a) < arrival(b) ? 1 : -1))
              .map((entry) => <StoredEntry key={entry.id} entry={entry} />)
          }
        </QueryView>
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ head: { justifyContent: 'space-between' } });
