import type { Candidate, Candidates } from '@makerspace/domain/certificates/schemas';
import { type CandidateStatus, standingOf } from '@makerspace/domain/certificates/standing';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useManualIssue } from '@/hooks/useCertificates';
import { useCramped } from '@/hooks/useCramped';
import { useFormat } from '@/hooks/useFormat';

import { CandidateDetails, candidateTitle } from './CandidateDetails';
import { CandidateGroup } from './CandidateGroup';
import { ReasonSheet } from './ReasonSheet';

interface Props extends Candidates {
  tickedIds: string[];
  onTick: (studentId: string, isTicked: boolean) => void;
}

export function CandidateList({ course, canIssue, items, tickedIds, onTick }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cramped = useCramped();
  const [exception, setException] = useState<Candidate['student']>();
  const manualIssue = useManualIssue(course.id, exception?.id ?? '');
  const having = (...standings: CandidateStatus[]): Candidate[] =>
    items.filter((candidate) => standings.includes(standingOf(candidate)));

  const avatarOf = ({ student }: Candidate): ReactNode =>
    !cramped && <Avatar avatarKey={student.avatarKey} />;

  const tick = (candidate: Candidate): ReactElement => (
    <Checkbox
      key={candidate.student.id}
      label={candidateTitle(candidate)}
      leading={avatarOf(candidate)}
      value={tickedIds.includes(candidate.student.id)}
      onChange={(isTicked) => onTick(candidate.student.id, isTicked)}
    >
      <CandidateDetails candidate={candidate} />
    </Checkbox>
  );

  function row(candidate: Candidate): ReactElement {
    const { student, certificate } = candidate;
    const open = (): void =>
      certificate?.status === 'valid'
        ? router.push(`/certificate/${certificate.id}`)
        : setException(student);
    return (
      <Row
        key={student.id}
        flat
        title={candidateTitle(candidate)}
        leading={avatarOf(candidate)}
        onPress={open}
      >
        <CandidateDetails candidate={candidate} />
      </Row>
    );
  }

  const isRunning = items.some((candidate) => candidate.shortfall === 'course_running');
  const rule = { threshold: course.certThresholdPct, date: format.day(course.endDate) };
  return (
    <>
      {!canIssue && <Notice tone="warning" message={t('certificates.errors.public_url_missing')} />}
      <Notice
        tone="brand"
        message={t(isRunning ? 'certificates.issue.running' : 'certificates.issue.ended', rule)}
      />
      <CandidateGroup name="review" candidates={having('review')}>
        {row}
      </CandidateGroup>
      <CandidateGroup name="eligible" candidates={[...having('check'), ...having('ready')]}>
        {tick}
      </CandidateGroup>
      <CandidateGroup name="issued" candidates={having('issued')}>
        {row}
      </CandidateGroup>
      <CandidateGroup name="ineligible" candidates={having('ineligible')}>
        {row}
      </CandidateGroup>
      {exception && (
        <ReasonSheet
          action="manual"
          publicCode={exception.publicCode}
          onSubmit={manualIssue.mutateAsync}
          onClose={() => setException(undefined)}
        />
      )}
    </>
  );
}
