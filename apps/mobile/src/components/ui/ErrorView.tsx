import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { errorText } from '@/lib/error-text';

import { Empty } from './Empty';

interface Props {
  error: unknown;
  onRetry: () => unknown;
  compact?: boolean;
}

export function ErrorView({ error, onRetry, compact }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Empty
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      compact={compact}
    />
  );
}
