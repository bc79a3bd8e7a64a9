import { sessionName } from '@makerspace/domain/sessions/name';
import { findStudent } from '@makerspace/sync/additions';
import type { Resent } from '@makerspace/sync/kinds/handler';
import type { ItemOf } from '@makerspace/sync/kinds/index';
import type { MarkItem, NoteItem } from '@makerspace/sync/kinds/register-item';
import { findSession } from '@makerspace/sync/offline-data';
import type { Outcome } from '@makerspace/sync/queue-items';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MarkBadge } from '@/components/ui/MarkBadge';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { asMark } from '@/lib/marks';
import { useOfflineStore } from '@/store/offline.store';
import { useQueueStore } from '@/store/queue.store';
import { restoreNote } from '@/store/register-changes';

interface Props<Item = { sessionId: string; resent?: Resent }> {
  item: Item;
  result?: Outcome['result'];
}

/** An outcome names its own session, which may be older than those that the device holds. */
function useSessionOf(id: string): Outcome['session'] {
  const held = useOfflineStore((copy) => findSession(copy, copy.mergedInto[id] ?? id));
  const named = useQueueStore(({ outcomes }) => outcomes.find((it) => it.session?.id === id));
  return held ?? named?.session;
}

function useCodeOf(studentId = '', resent?: Resent): string {
  const { t } = useTranslation();
  const student = useOfflineStore((copy) => findStudent(copy, studentId));
  return student?.publicCode ?? resent?.publicCode ?? t('sync.student');
}

export function SessionHeading({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSessionOf(item.sessionId) ?? item.resent?.session;
  return (
    <Stack gap="xs">
      <Text variant="strong">
        {session ? sessionName(session) : t('attendance.session.unknown')}
      </Text>
      {session && (
        <Text variant="caption" muted>
          {format.dateTime(session.startsAt)}
        </Text>
      )}
    </Stack>
  );
}

export function OpenRegister({ item: { sessionId } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!useSessionOf(sessionId)) return null;
  return (
    <Button
      grow
      variant="secondary"
      label={t('sync.open')}
      onPress={() => router.push(`/session/${sessionId}`)}
    />
  );
}

function Winner({ value }: { value: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="small" muted>
      {t('sync.stands', { value })}
    </Text>
  );
}

export function MarkLine({ item, result }: Props<MarkItem>): ReactElement {
  const { t } = useTranslation();
  const code = useCodeOf(item.studentId, item.resent);
  return (
    <>
      <Inline style={styles.mark}>
        <Text variant="label">{code}</Text>
        <MarkBadge mark={item.mark} />
      </Inline>
      {result?.status === 'superseded' && (
        <Winner value={t(`common.marks.${asMark(result.current) ?? 'none'}`)} />
      )}
    </>
  );
}

export function NoteLine({ item, result }: Props<NoteItem>): ReactElement {
  const { t } = useTranslation();
  const blank = t('attendance.notes.blank');
  return (
    <>
      <Text variant="label">{t(`attendance.notes.${item.field}`)}</Text>
      <Text variant="small" selectable>
        {item.text || blank}
      </Text>
      {result?.status === 'superseded' && (
        <>
          <Winner value={result.current || blank} />
          <Button
            variant="outline"
            label={t('attendance.notes.restoreOwn')}
            onPress={() => restoreNote(item.sessionId, item.field, item.text)}
          />
        </>
      )}
    </>
  );
}

export function ChangeLine({
  item,
}: Props<ItemOf<'session' | 'newcomer' | 'withdrawal'>>): ReactElement {
  const { t } = useTranslation();
  const code = useCodeOf(item.kind === 'session' ? undefined : item.studentId, item.resent);
  return <Text variant="label">{t(`attendance.queued.${item.kind}`, { code })}</Text>;
}

const styles = StyleSheet.create({ mark: { justifyContent: 'space-between' } });
