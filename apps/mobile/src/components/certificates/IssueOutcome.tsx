import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Issuing } from '@/hooks/useCertificates';
import { errorText } from '@/lib/error-text';

const STATUSES = ['issued', 'exists', 'ineligible'] as const;

/** The progress of an issue, and then what came of it. */
export function IssueOutcome({ mutation, results }: Issuing): ReactElement | null {
  const { t } = useTranslation();
  if (mutation.isIdle) return null;
  if (mutation.isPending) {
    const total = mutation.variables.length;
    const label = t('certificates.issue.progress', { done: results.length, total });
    return (
      <>
        <ProgressBar value={results.length / total} label={label} />
        <Text variant="caption" muted center>
          {label}
        </Text>
      </>
    );
  }

  const sentences = STATUSES.flatMap((status) => {
    const count = results.filter((result) => result.status === status).length;
    return count > 0 ? [t(`certificates.results.${status}`, { count })] : [];
  });
  if (mutation.isError) {
    return <Notice tone="danger" message={[...sentences, errorText(mutation.error)].join(' ')} />;
  }
  const isAllNew = results.every((result) => result.status === 'issued');
  return (
    <View role="alert" aria-live="polite">
      <Notice tone={isAllNew ? 'success' : 'info'} message={sentences.join(' ')} />
    </View>
  );
}
