import { isAttended } from '@makerspace/domain/attendance/tally';
import { MINUTE_MS } from '@makerspace/domain/time';
import type { Register } from '@makerspace/sync/offline-data';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Inline, Stack } from '@/components/ui/Stack';
import { useCardScan } from '@/hooks/useCardScan';
import { useNow } from '@/hooks/useNow';
import { useRosterMarks } from '@/hooks/useRegister';
import type { RegisterActions } from '@/hooks/useRegisterActions';
import type { Classmate } from '@/lib/lookalikes';
import { saveAndSend } from '@/store/register-changes';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/layout';

import { type CameraProblem, CardCamera } from './CardCamera';
import { ScanResult } from './ScanResult';
import { WalkIns } from './WalkIns';

const WELL_UNDER_WAY_MS = 15 * MINUTE_MS;
const ARRIVALS = ['present', 'late'] as const;

function Viewfinder({ onRead }: { onRead: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<CameraProblem>();
  if (problem)
    return (
      <Notice tone="warning" message={t(`attendance.scan.${problem}`)}>
        <Inline>
          {problem !== 'insecure' && (
            <Button
              variant="outline"
              label={t('common.retry')}
              onPress={() => setProblem(undefined)}
            />
          )}
          {problem === 'refused' && Platform.OS !== 'web' && (
            <Button
              variant="outline"
              label={t('attendance.scan.settings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Inline>
      </Notice>
    );
  return (
    <View style={styles.finder}>
      <CardCamera onRead={onRead} onProblem={setProblem} />
      <View style={styles.frame} />
    </View>
  );
}

interface Props {
  register: Register;
  classmates: Classmate[];
  onMark: RegisterActions['mark'];
  onClose: () => void;
}

/** Marks card after card, with no tap between. Closing it saves them. */
export function ScanSheet({ register, classmates, onMark, onClose }: Props): ReactElement {
  const { session } = register;
  const { t } = useTranslation();
  const [mark, setMark] = useState<(typeof ARRIVALS)[number]>('present');
  const { last, strangers, read, admit } = useCardScan(register, mark, onMark);
  const marks = useRosterMarks(session);
  const offersLate = useNow() > Date.parse(session.startsAt) + WELL_UNDER_WAY_MS;

  function close(): void {
    void saveAndSend(session.id);
    onClose();
  }

  return (
    <Sheet
      title={t('attendance.scan.title')}
      subtitle={t('attendance.scan.here', {
        here: marks.filter(isAttended).length,
        total: marks.length,
      })}
      onClose={close}
      footer={<Button label={t('common.done')} testID="scan-done" onPress={close} />}
    >
      <Stack gap="sm">
        <Viewfinder onRead={read} />
        <ScanResult sessionId={session.id} scan={last} classmates={classmates} />
        {offersLate && (
          <Choice
            grow
            hideLabel
            label={t('attendance.scan.markAs')}
            options={ARRIVALS.map((value) => ({
              value,
              label: t(`common.marks.${value}`),
              icon: MARK_LOOK[value].icon,
            }))}
            value={mark}
            onChange={setMark}
          />
        )}
        <WalkIns students={strangers} onAdd={admit} />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  finder: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.teal[900],
  },
  frame: {
    width: 150,
    height: 150,
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: colors.card,
  },
});
