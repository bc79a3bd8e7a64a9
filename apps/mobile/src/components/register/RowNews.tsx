import { isAsking, type Row } from '@makerspace/sync/register-rows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSyncActions } from '@/hooks/useSyncActions';
import { asMark } from '@/lib/marks';
import { withdraw } from '@/store/register-changes';
import { space } from '@/theme/layout';

export function hasNews({ asked, outcomeId }: Row): boolean {
  return asked !== undefined || outcomeId !== undefined;
}

interface Props {
  sessionId: string;
  studentId: string;
  row: Row;
}

/** The mark that the user asked for or lost, and what they can do about it. */
export function RowNews({ sessionId, studentId, row }: Props): ReactElement {
  const { asked, sent, outcomeId = '' } = row;
  const { t } = useTranslation();
  const { dismiss } = useSyncActions();
  const mark = t(`common.marks.${asMark(asked ?? sent) ?? 'none'}`);
  return (
    <Inline style={styles.news}>
      <Text variant="small" muted>
        {t(asked === undefined ? 'attendance.register.yours' : 'attendance.lock.asked', { mark })}
      </Text>
      {isAsking(row) ? (
        <Button
          variant="ghost"
          label={t('attendance.lock.withdraw')}
          onPress={() => withdraw(sessionId, studentId)}
        />
      ) : (
        <Button variant="ghost" label={t('sync.dismiss')} onPress={() => dismiss([outcomeId])} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  news: { justifyContent: 'space-between', rowGap: 0, paddingLeft: space.xs },
});
