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

interface Props {
  candidate: Candidate;
  /** Of the whole course. */
  courseSessions: number;
}

/** The counts behind a percentage, and any reason to doubt it. */
export function CandidateDetails({ candidate, courseSessions }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { counts, sessionCount, unmarkedSessions: unmarked, certificate } = candidate;
  const days = unmarked.slice(0, DAYS_NAMED).map((it) => format.day(dayOf(it.startsAt), 'short'));
  const cautions = [
    candidate.isRefused && t('certificates.issue.refused'),
    unmarked.length > 0 &&
      t('certificates.issue.partlyMarked', {
        marked: sessionCount - unmarked.length,
        total: sessionCount,
        days: days.join(', ') + (unmarked.length > DAYS_NAMED ? '…' : ''),
      }),
    candidate.hasFewSessions &&
      t('certificates.issue.fewSessions', {
        attended: counts.present + counts.late,
        total: courseSessions,
      }),
    candidate.hasDecisiveCorrection && t('certificates.issue.correctionWaiting'),
    candidate.isHeldBack && t('certificates.issue.heldBack'),
    certificate?.isOutdated && t('certificates.issue.outdated'),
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
