import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useConfirmStore } from '@/store/confirm.store';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

import { Button } from './Button';
import { Card } from './Card';
import { ClearModal } from './ClearModal';
import { Inline } from './Stack';
import { Text } from './Text';

export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const pending = useConfirmStore((state) => state.pending);
  if (!pending) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = pending;
  return (
    <ClearModal label={title} onDismiss={() => answer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.center}>
        <Card style={styles.dialog}>
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          {message ? <Text muted>{message}</Text> : null}
          <Inline style={styles.buttons}>
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              grow
              onPress={() => answer(false)}
            />
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              grow
              onPress={() => answer(true)}
            />
          </Inline>
        </Card>
      </ScrollView>
    </ClearModal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 56,
  },
  dialog: { width: '100%', maxWidth: 400, padding: space.xl, borderRadius: radius.sheet },
  buttons: { marginTop: space.sm },
});
