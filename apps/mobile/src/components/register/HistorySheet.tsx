import type { NoteField } from '@makerspace/domain/attendance/marks';
import type { HistoryEntry } from '@makerspace/domain/attendance/schemas';
import { formatPhone } from '@makerspace/domain/phone';
import { storedEntries } from '@makerspace/sync/offline-data';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MarkBadge } from '@/components/ui/MarkBadge';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useRow } from '@/hooks/useRegister';
import { useRowHistory } from '@/hooks/useRowHistory';
import { asMark } from '@/lib/marks';
import { useClockStore, useOfflineStore } from '@/store/offline.store';
import { restoreNote } from '@/store/register-changes';
import { useSessionStore } from '@/store/session.store';

import { hasNews, RowNews } from './RowNews';
import { StatusLine } from './StatusLine';

interface EntryProps {
  isNote: boolean;
  value: string | null;
  state: ReactNode;
  facts: (string | false | null)[];
  children?: ReactNode;
}

function Entry({ isNote, value, state, facts, children }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const cleared = <Badge tone="neutral" label={t('attendance.history.cleared')} />;
  return (
    <Card testID="history-entry">
      <Inline style={styles.head}>
        {value ? !isNote && <MarkBadge mark={asMark(value)} /> : cleared}
        {state}
      </Inline>
      {isNote && value ? <Text selectable>{value}</Text> : null}
      <Stack gap="xs">
        {facts.filter(Boolean).map((fact) => (
          <Text key={String(fact)} variant="small" muted>
            {fact}
          </Text>
        ))}
      </Stack>
      {children}
    </Card>
  );
}

interface StoredProps {
  entry: HistoryEntry;
  /** What stands by the device's register, given when that may be newer than the history. */
  standing: string | null | undefined;
  onRestored: () => void;
}

function StoredEntry({ entry, standing, onRestored }: StoredProps): ReactElement {
  const { sessionId, field, text } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = useSessionStore(({ user }) => user?.id === entry.markedBy);
  const value = text ?? entry.mark ?? null;
  const isOutdated = entry.status === 'applied' && standing !== undefined && standing !== value;
  const status = isOutdated ? 'superseded' : entry.status;
  const colleague = entry.markedByPhone
    ? t('attendance.history.by', { phone: formatPhone(entry.markedByPhone) })
    : t('attendance.history.byFormer');
  return (
    <Entry
      isNote={!!field}
      value={value}
      state={
        <Text variant="label" muted={status !== 'applied'}>
          {t(`attendance.history.${entry.decision ?? status}`)}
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
    >
      {field && text && status === 'superseded' ? (
        <Button
          variant="secondary"
          label={t('attendance.notes.restore')}
          onPress={() => restoreNote(sessionId, field, text).then(onRestored)}
        />
      ) : null}
    </Entry>
  );
}

interface Props {
  sessionId: string;
  about: { studentId: string } | { field: NoteField };
  title: string;
  onClose: () => void;
}

const arrival = (entry: HistoryEntry): string => entry.syncedAt + entry.clientMarkedAt;

/** Every mark that a child was given in a session, or every text of one of its notes. */
export function HistorySheet({ sessionId, about, title, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isNote = 'field' in about;
  const subject = isNote ? about.field : about.studentId;
  const history = useRowHistory(sessionId, about);
  const row = useRow(sessionId, subject);
  const standing = useOfflineStore((copy) => storedEntries(copy, sessionId)[subject]?.value);
  const readAt = history.dataUpdatedAt + useClockStore((clock) => clock.offsetMs);
  const isOld = !useOnline() || history.isError;
  const subtitle = t(isNote ? 'attendance.notes.history' : 'attendance.history.title');
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Stack>
        {!isNote && hasNews(row) && <RowNews sessionId={sessionId} studentId={subject} row={row} />}
        {row.status && !row.outcomeId && (
          <Entry
            isNote={isNote}
            value={row.asked === undefined ? row.value : row.asked}
            state={<StatusLine status={row.status} />}
            facts={[t('attendance.history.byYou')]}
          />
        )}
        {isOld && history.data && (
          <Notice
            tone="amber"
            icon="cloud-offline-outline"
            message={t('attendance.history.asOf', { time: format.dateTime(readAt) })}
          />
        )}
        <QueryView
          compact
          query={history}
          empty={{ icon: 'time-outline', title: t('attendance.history.none') }}
        >
          {({ items }) =>
            items
              .filter(({ kind }) => kind === 'mark' || kind === 'note')
              .sort((a, b) => (arrival(a) < arrival(b) ? 1 : -1))
              .map((entry) => (
                <StoredEntry
                  key={entry.id}
                  entry={entry}
                  standing={isOld || history.isFetching ? standing : undefined}
                  onRestored={onClose}
                />
              ))
          }
        </QueryView>
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ head: { justifyContent: 'space-between' } });
