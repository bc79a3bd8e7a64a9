import type { Mark } from '@makerspace/domain/attendance/marks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useHasUnsaved } from '@/hooks/useRegister';
import type { Lock } from '@/hooks/useRegisterLock';
import { useRegisterView } from '@/store/register-view.store';
import { toast } from '@/store/toast.store';
import { space } from '@/theme/layout';

import { MarkButtons } from './MarkButtons';

interface Props {
  sessionId: string;
  lock: Lock;
  isSearching: boolean;
  gives: Mark;
  onGives: (mark: Mark) => void;
  fills: ReactNode;
  onAsk: () => void;
  onSave: () => unknown;
}

/** What stays under the thumb. A search leaves only the marks, since the keyboard needs the room. */
export function RegisterFooter(props: Props): ReactElement {
  const { sessionId, lock, isSearching, gives, onGives, fills, onAsk, onSave } = props;
  const { t } = useTranslation();
  const isGrid = useRegisterView() === 'grid';
  const hasChanges = useHasUnsaved(sessionId);
  const label = t(lock === 'correcting' ? 'attendance.lock.send' : 'common.save');
  const save = (
    <Button testID="register-save" label={label} disabled={!hasChanges} onPress={onSave} />
  );

  function choose(mark: Mark): void {
    onGives(mark);
    toast.info(t('attendance.register.nowGives', { mark: t(`common.marks.${mark}`) }));
  }

  // The lock is on marks only, so a note can still be saved.
  if (lock === 'locked')
    return (
      <>
        <Button
          variant="outline"
          testID="register-correct"
          label={t('attendance.lock.ask')}
          onPress={onAsk}
        />
        {hasChanges && save}
      </>
    );
  const isOneLine = !!fills && lock !== 'correcting';
  return (
    <View style={styles.footer}>
      {isGrid && <MarkButtons chosen={gives} onPress={choose} />}
      {!isSearching && (
        <View style={isOneLine ? styles.line : styles.lines}>
          {fills ? <View style={[styles.line, isOneLine && styles.fill]}>{fills}</View> : null}
          {save}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 6, marginVertical: -6 },
  line: { flexDirection: 'row', gap: space.xs },
  lines: { gap: 6 },
  fill: { flex: 1 },
});
