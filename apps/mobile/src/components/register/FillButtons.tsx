import type { OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import type { MarkItem } from '@makerspace/sync/kinds/register-item';
import { isSpokenFor } from '@makerspace/sync/register-rows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import type { RegisterActions } from '@/hooks/useRegisterActions';
import { device } from '@/services/device.service';
import { stored } from '@/store/register-changes';
import { useRows } from '@/store/rows.store';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

interface ActionProps {
  label: string;
  isUndo?: boolean;
  onPress: () => unknown;
}

/** Smaller than the kit's button, so that two of them and Save share a line in every language. */
function Action({ label, isUndo, onPress }: ActionProps): ReactElement {
  const cramped = useCramped();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, !cramped && styles.shared]}
    >
      {isUndo && <Icon name="arrow-undo" size={18} color={colors.primary} />}
      <Text variant="label" color={colors.primary} center>
        {label}
      </Text>
    </Tappable>
  );
}

interface Props {
  session: OfflineSession;
  onFill: RegisterActions['fill'];
  /** The marks of the last fill, which can still be undone. */
  filled: MarkItem[];
  onFilled: (filled: MarkItem[]) => void;
}

/** The two fills while anyone is unmarked, and then the way to undo the one that was used. */
export function FillButtons({ session, onFill, filled, onFilled }: Props): ReactElement | null {
  const { id, roster } = session;
  const { t } = useTranslation();
  const isComplete = useRows(id, (rows) => roster.every((student) => isSpokenFor(rows[student])));

  async function undo(): Promise<void> {
    if (await stored(device.register.undoFill(id, filled))) onFilled([]);
  }

  if (isComplete) {
    const label = t('attendance.register.undo', { count: filled.length });
    return filled.length ? <Action isUndo label={label} onPress={undo} /> : null;
  }
  return (
    <>
      {(['present', 'absent'] as const).map((mark) => (
        <Action
          key={mark}
          label={t(`attendance.register.${mark === 'present' ? 'allPresent' : 'restAbsent'}`)}
          onPress={async () => onFilled((await onFill(mark)) ?? [])}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.teal[50],
  },
  shared: { flex: 1 },
});
