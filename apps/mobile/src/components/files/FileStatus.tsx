import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { FileActions } from '@/hooks/useFileActions';
import { errorText } from '@/lib/error-text';

export function FileStatus({ state, isKept, run, cancel }: FileActions): ReactElement | null {
  const { t } = useTranslation();

  if (state.step === 'working' && state.progress < 1 && !isKept) {
    return (
      <Stack gap="sm">
        <ProgressBar value={state.progress} label={t('files.downloading')} />
        <Text variant="caption" muted center>
          {t('files.progress', { percent: Math.round(state.progress * 100) })}
        </Text>
        <Button variant="ghost" label={t('common.cancel')} onPress={cancel} />
      </Stack>
    );
  }
  if (state.step === 'failed') {
    const isBlocked = state.error.code === 'tab_blocked';
    return (
      <Notice tone={isBlocked ? 'info' : 'danger'} message={errorText(state.error)}>
        <Button variant="outline" label={t('common.retry')} onPress={() => run(state.action)} />
      </Notice>
    );
  }
  if (state.step === 'saved') {
    const { place, ...details } = state.where;
    return (
      <View role="alert" aria-live="polite">
        <Notice
          tone="success"
          title={t('common.saved')}
          message={t(`files.saved.${place}`, details)}
        />
      </View>
    );
  }
  if (!isKept) return null;
  return (
    <Inline>
      <Badge tone="neutral" icon="cloud-done-outline" label={t('files.kept')} />
    </Inline>
  );
}
