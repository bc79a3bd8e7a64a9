import type { Candidate } from '@makerspace/domain/certificates/schemas';
import { isHolder } from '@makerspace/domain/certificates/standing';
import { isNetworkFailure } from '@makerspace/sync/api-error';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { Issuing } from '@/hooks/useCertificates';
import { errorText } from '@/lib/error-text';

const STATUSES = ['issued', 'exists', 'ineligible'] as const;

interface Props {
  issuing: Issuing;
  candidates: Candidate[];
}

/** What came of an issue: the server's reply or, if that was lost, what its list shows since. */
export function IssueOutcome({ issuing, candidates }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (issuing.isIdle || issuing.isPending) return null;

  const askedIds = new Set(issuing.variables.ticked.map(({ student }) => student.id));
  const statuses =
    issuing.data ??
    candidates.filter((it) => isHolder(it) && askedIds.has(it.student.id)).map(() => 'issued');
  if (issuing.isError && statuses.length === 0) {
    const doubt = isNetworkFailure(issuing.error) ? ` ${t('certificates.results.unknown')}` : '';
    return <Notice tone="danger" message={errorText(issuing.error) + doubt} />;
  }

  const sentences = STATUSES.flatMap((status) => {
    const count = statuses.filter((it) => it === status).length;
    if (count > 0) return [t(`certificates.results.${status}`, { count })];
    return status === 'issued' ? [t('certificates.results.none')] : [];
  });
  const isAllNew = statuses.length > 0 && statuses.every((status) => status === 'issued');
  return (
    <View role="alert" aria-live="polite">
      <Notice tone={isAllNew ? 'success' : 'info'} message={sentences.join(' ')} />
    </View>
  );
}
