import type { HeldDecision, HeldSession } from '@makerspace/domain/attendance/report-schemas';
import { formatPhone } from '@makerspace/domain/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { MarkBadge } from '@/components/ui/MarkBadge';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { asMark } from '@/lib/marks';
import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';

interface Props {
  item: HeldSession['held'][number];
  disabled: boolean;
  onDecide: (decision: HeldDecision['decision']) => unknown;
}

export function HeldItem({ item, disabled, onDecide }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = item.field
    ? t(`attendance.notes.${item.field}`)
    : (item.student?.publicCode ?? t('reports.extra.one'));
  const author = item.markedByPhone
    ? t('attendance.history.by', { phone: formatPhone(item.markedByPhone) })
    : t('attendance.history.byFormer');
  const made = t('attendance.history.made', { time: format.dateTime(item.clientMarkedAt) });

  const value = (label: string, shown: string | null | undefined): ReactElement => (
    <Inline style={styles.shrink}>
      <Text variant="small" muted>
        {label}
      </Text>
      {item.field ? (
        <Text variant="small" style={styles.shrink}>
          {shown || t('attendance.notes.blank')}
        </Text>
      ) : (
        <MarkBadge mark={asMark(shown)} />
      )}
    </Inline>
  );
  const action = (decision: HeldDecision['decision']): ReactElement => (
    <Button
      grow
      variant={decision === 'accepted' ? 'secondary' : 'danger'}
      label={t(`reports.held.${decision}.one`)}
      accessibilityLabel={`${t(`reports.held.${decision}.one`)}: ${name}`}
      disabled={disabled}
      onPress={() => onDecide(decision)}
    />
  );

  return (
    <Stack gap="sm" style={styles.item}>
      <Inline gap="md">
        {item.student && <Avatar avatarKey={item.student.avatarKey} size={40} />}
        <Text variant="strong">{name}</Text>
      </Inline>
      {item.kind !== 'session' && (
        <Inline gap="md">
          {value(t('reports.held.now'), item.current)}
          {value(t('reports.held.asked'), item.mark ?? item.text)}
        </Inline>
      )}
      {item.reason && <Text variant="small">{t(`attendance.reasons.${item.reason}`)}</Text>}
      <Text variant="caption" muted>
        {[author, made].join(' · ')}
      </Text>
      <Inline>
        {action('declined')}
        {action('accepted')}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
  shrink: { flexShrink: 1 },
});
