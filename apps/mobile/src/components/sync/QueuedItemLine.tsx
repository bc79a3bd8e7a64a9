import type { BatchItem } from '@makerspace/domain/attendance/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MarkBadge } from '@/components/ui/MarkBadge';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { asMark } from '@/lib/marks';
import { useOfflineStore } from '@/store/offline.store';

interface Props {
  item: BatchItem;
  /** The value that stands in place of the item's. */
  winner?: string | null;
}

export function QueuedItemLine({ item, winner }: Props): ReactElement {
  const { t } = useTranslation();
  const code = useOfflineStore(({ hubs }) =>
    item.kind === 'mark'
      ? hubs.flatMap(({ students }) => students).find(({ id }) => id === item.studentId)?.publicCode
      : undefined,
  );
  const standing =
    item.kind === 'mark'
      ? t(`common.marks.${asMark(winner) ?? 'none'}`)
      : winner || t('attendance.notes.blank');

  return (
    <Stack gap="xs">
      {item.kind === 'mark' ? (
        <Inline style={styles.mark}>
          <Text variant="label">{code ?? t('attendance.sync.student')}</Text>
          <MarkBadge mark={item.mark} />
        </Inline>
      ) : (
        <>
          <Text variant="label">{t(`attendance.notes.${item.field}`)}</Text>
          <Text variant="small" selectable>
            {item.text || t('attendance.notes.blank')}
          </Text>
        </>
      )}
      {winner !== undefined && (
        <Text variant="small" muted>
          {t('attendance.sync.stands', { value: standing })}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ mark: { justifyContent: 'space-between' } });
