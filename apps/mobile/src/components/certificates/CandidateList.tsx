import type { Candidate, Candidates } from '@makerspace/domain/certificates/schemas';
import {
  type CandidateStatus,
  isHolder,
  needsReplacing,
  standingOf,
} from '@makerspace/domain/certificates/standing';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { useFormat } from '@/hooks/useFormat';
import type { Ticks } from '@/hooks/useTicks';

import { CandidateDetails, candidateTitle } from './CandidateDetails';
import { CandidateGroup } from './CandidateGroup';
import { CorrectButton } from './CorrectButton';
import { CourseFileButtons } from './CourseFileButtons';
import { ManualIssueSheet } from './ManualIssueSheet';
import { OutdatedNotice } from './OutdatedNotice';
import { PrintedLine } from './PrintedLine';

export function CandidateList({ roll, ticks }: { roll: Candidates; ticks: Ticks }): ReactElement {
  const { course, canIssue, items } = roll;
  const { t } = useTranslation();
  const format = useFormat();
  const cramped = useCramped();
  const [exception, setException] = useState<Candidate['student']>();
  const having = (...standings: CandidateStatus[]): Candidate[] =>
    items.filter((candidate) => standings.includes(standingOf(candidate)));

  const avatarOf = ({ student }: Candidate): ReactNode =>
    !cramped && <Avatar avatarKey={student.avatarKey} />;

  const tick = (candidate: Candidate): ReactElement => (
    <Checkbox
      key={candidate.student.id}
      label={candidateTitle(candidate)}
      leading={avatarOf(candidate)}
      value={ticks.ticked.includes(candidate)}
      onChange={(isTicked) => ticks.set([candidate], isTicked)}
    >
      <CandidateDetails candidate={candidate} courseSessions={roll.sessionCount} />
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
        onPress={candidate.isRefused && !isHolder(candidate) ? undefined : open}
      >
        <CandidateDetails candidate={candidate} courseSessions={roll.sessionCount} />
      </Row>
    );
  }

  const isRunning = items.some((candidate) => candidate.shortfall === 'course_running');
  const holderCount = items.filter(isHolder).length;
  const isAllTicked = ticks.ticked.length === ticks.eligible.length;
  const tickAll = {
    label: t(isAllTicked ? 'certificates.issue.selectNone' : 'certificates.issue.selectAll'),
    onPress: () => ticks.set(ticks.eligible, !isAllTicked),
  };
  const rule = { threshold: course.certThresholdPct, date: format.day(course.endDate) };
  return (
    <>
      {!canIssue && <Notice tone="warning" message={t('certificates.errors.public_url_missing')} />}
      <OutdatedNotice courseId={course.id} />
      {holderCount > 0 && (
        <Card>
          <Text variant="strong">{t('certificates.file.title', { count: holderCount })}</Text>
          <Text variant="small" muted>
            {t('certificates.file.hint')}
          </Text>
          <CourseFileButtons course={course} />
        </Card>
      )}
      <Notice
        tone="brand"
        message={t(isRunning ? 'certificates.issue.running' : 'certificates.issue.ended', rule)}
      >
        <PrintedLine {...roll} />
      </Notice>
      <CandidateGroup name="review" candidates={having('review')}>
        {row}
      </CandidateGroup>
      <CandidateGroup name="eligible" candidates={ticks.eligible} action={tickAll}>
        {tick}
      </CandidateGroup>
      <CandidateGroup name="issued" candidates={having('issued')}>
        {row}
      </CandidateGroup>
      {holderCount > 0 && (
        <CorrectButton courseId={course.id} isHidden={items.some(needsReplacing)} />
      )}
      <CandidateGroup name="ineligible" candidates={having('ineligible')}>
        {row}
      </CandidateGroup>
      {exception && (
        <ManualIssueSheet
          courseId={course.id}
          student={exception}
          onClose={() => setException(undefined)}
        />
      )}
    </>
  );
}
