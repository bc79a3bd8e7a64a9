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

interface Props<Item = { sessionId: string }> {
  item: Item;
  result?: Outcome['result'];
}

export function SessionHeading({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useOfflineStore((state) => findSession(state, item.sessionId));
  return (
    <Stack gap="xs">
      <Text variant="strong">{session?.courseTitle ?? t('attendance.session.unknown')}</Text>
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
  const isHeld = useOfflineStore((state) => !!findSession(state, sessionId));
  if (!isHeld) return null;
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
  const code = useOfflineStore(
    ({ hubs }) =>
      hubs.flatMap(({ students }) => students).find(({ id }) => id === item.studentId)?.publicCode,
  );
  return (
    <>
      <Inline style={styles.mark}>
        <Text variant="label">{code ?? t('sync.student')}</Text>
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
      {result?.status === 'superseded' && <Winner value={result.current || blank} />}
    </>
  );
}

const styles = StyleSheet.create({ mark: { justifyContent: 'space-between' } });
