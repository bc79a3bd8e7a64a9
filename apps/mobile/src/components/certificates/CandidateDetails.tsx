import { MARKS } from '@makerspace/domain/attendance/marks';
import type { Candidate } from '@makerspace/domain/certificates/schemas';
import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { formatPercentage } from '@/lib/percentage';
import { colors } from '@/theme/colors';

const DAYS_NAMED = 4;

export function candidateTitle({ student, percentage }: Candidate): string {
  return `${student.publicCode} · ${formatPercentage(percentage)}`;
}

/** The counts behind a percentage, and any reason to doubt it. */
export function CandidateDetails({ candidate }: { candidate: Candidate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { counts, sessionCount, unmarkedSessions: unmarked, certificate } = candidate;
  const days = unmarked.slice(0, DAYS_NAMED).map((it) => format.day(dayOf(it.startsAt), 'short'));
  const cautions = [
    unmarked.length > 0 &&
      t('certificates.issue.partlyMarked', {
        marked: sessionCount - unmarked.length,
        total: sessionCount,
        days: days.join(', ') + (unmarked.length > DAYS_NAMED ? '…' : ''),
      }),
    candidate.isWithdrawn && t('certificates.issue.withdrawn'),
    certificate?.status === 'revoked' && t('certificates.issue.wasRevoked'),
    certificate?.status === 'valid' &&
      certificate.source === 'manual' &&
      t('certificates.issue.byHand'),
  ].filter((caution) => caution !== false);
  return (
    <>
      <Text variant="caption" muted>
        {MARKS.map((mark) => `${t(`common.marks.${mark}`)}\u00a0${counts[mark]}`).join(' · ')}
      </Text>
      {cautions.map((caution) => (
        <Text key={caution} variant="badge" color={colors.warning.text}>
          {caution}
        </Text>
      ))}
    </>
  );
}
