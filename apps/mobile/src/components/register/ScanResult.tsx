import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { Text } from '@/components/ui/Text';
import type { Scan } from '@/hooks/useCardScan';
import { useRow } from '@/hooks/useRegister';
import type { Classmate } from '@/lib/lookalikes';
import { asMark } from '@/lib/marks';
import { tones } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

import { ClassAvatar } from './ClassAvatar';

interface Props {
  sessionId: string;
  scan: Scan | undefined;
  classmates: Classmate[];
}

/** Whose card was read last, large enough for the child to see too. */
export function ScanResult({ sessionId, scan, classmates }: Props): ReactElement {
  const { t } = useTranslation();
  const { result = 'hint', student } = scan ?? {};
  const mark = asMark(useRow(sessionId, student?.id ?? '').value);
  const isCalm = result === 'hint' || result === 'already';
  const tone = result === 'marked' && mark ? MARK_LOOK[mark].tone : isCalm ? 'neutral' : 'amber';
  const { fill, text } = tones[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      testID="scan-result"
      style={[styles.result, { backgroundColor: fill }]}
    >
      {student ? (
        <ClassAvatar
          student={classmates.find(({ id }) => id === student.id) ?? student}
          size={64}
        />
      ) : (
        <IconTile icon={scan ? 'help' : 'qr-code-outline'} tone={tone} size={64} round />
      )}
      <View style={styles.words}>
        {student && (
          <Text variant="title" language="en">
            {student.publicCode}
          </Text>
        )}
        <Text variant={student ? 'label' : 'small'} color={text} growth={1.3}>
          {t(`attendance.scan.${result}`, { mark: t(`common.marks.${mark ?? 'none'}`) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
