import type { Mark } from '@makerspace/domain/attendance/marks';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { STATUS_LOOK } from '@/components/sync/status-look';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { Text } from '@/components/ui/Text';
import { useRow } from '@/hooks/useRegister';
import { asMark } from '@/lib/marks';
import { colors, type Tone, tones } from '@/theme/colors';
import { radius } from '@/theme/layout';

import { ClassAvatar } from './ClassAvatar';
import { MarkTarget } from './MarkTarget';
import type { StudentProps } from './RosterRow';

/** How far the user's text size may enlarge an ID, and with it the tile. */
export const TILE_GROWTH = 1.5;
const CLEAR = 'transparent';

const Code = memo(function Code({ publicCode }: { publicCode: string }): ReactElement {
  // Every ID starts with the same three characters.
  return (
    <Text variant="label" language="en" growth={TILE_GROWTH} style={styles.code}>
      {publicCode.slice(3)}
    </Text>
  );
});

interface CornerProps {
  side: 'left' | 'right';
  /** Without one it is there but unseen, so that showing it needs no layout. */
  tone: Tone | undefined;
  icon: IconName;
}

function Corner({ side, tone, icon }: CornerProps): ReactElement {
  return (
    <View
      style={[styles.corner, styles[side], { backgroundColor: tone ? tones[tone].text : CLEAR }]}
    >
      <Icon name={icon} size={14} color={tone ? colors.text.inverse : CLEAR} />
    </View>
  );
}

/** Each tile follows its own child, so a tap redraws one tile however large the class is. */
export const StudentTile = memo(function StudentTile(
  props: StudentProps & { gives: Mark },
): ReactElement {
  const { sessionId, student, hasApology, isLocked, gives, onTap, onHistory } = props;
  const { t } = useTranslation();
  const { value, status } = useRow(sessionId, student.id);
  const mark = asMark(value);
  const look = MARK_LOOK[mark ?? gives];
  const tone = mark && tones[look.tone];
  // The badge above the grid already counts what is only on its way.
  const news = status === 'unsaved' || status === 'waiting' ? undefined : status;
  const label = [
    student.publicCode,
    t(`common.marks.${mark ?? 'none'}`),
    hasApology && t('attendance.register.apology'),
    news && t(`attendance.state.${news}`),
  ];
  return (
    <MarkTarget
      testID="student-tile"
      label={label.filter(Boolean).join(', ')}
      onPress={() => (isLocked ? onHistory(student) : onTap(student.id, gives))}
      onLongPress={() => onHistory(student)}
      style={{
        ...tile,
        backgroundColor: tone?.fill ?? colors.card,
        borderColor: tone?.main ?? colors.border,
      }}
    >
      <ClassAvatar student={student} size={38} />
      <Code publicCode={student.publicCode} />
      <Corner side="right" icon={look.icon} tone={mark ? look.tone : undefined} />
      {news && <Corner side="left" {...STATUS_LOOK[news]} />}
      {hasApology && !news && <Corner side="left" tone="info" icon="mail" />}
    </MarkTarget>
  );
});

const styles = StyleSheet.create({
  code: { letterSpacing: -0.3 },
  corner: {
    position: 'absolute',
    top: 1,
    width: 18,
    height: 18,
    padding: 2,
    borderRadius: radius.pill,
    ...Platform.select({ web: { contain: 'size layout' } }),
  },
  left: { left: 1 },
  right: { right: 1 },
});

const tile = {
  position: 'relative',
  alignItems: 'center',
  padding: 0,
  paddingTop: 3,
  borderStyle: 'solid',
  borderWidth: 1,
  borderRadius: radius.control,
} as const;
