import { type CandidateStatus, standingOf } from '@makerspace/domain/certificates/standing';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CandidateList } from '@/components/certificates/CandidateList';
import { IssueOutcome } from '@/components/certificates/IssueOutcome';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCandidates, useIssuing } from '@/hooks/useCertificates';

export default function IssueCertificatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const query = useCandidates(courseId);
  const issuing = useIssuing(courseId);
  // Only the coordinator's own taps are kept, so the other ticks follow marks that arrive meanwhile.
  const [taps, setTaps] = useState<Record<string, boolean>>({});

  const idsOf = (standing: CandidateStatus): string[] =>
    (query.data?.items ?? [])
      .filter((it) => standingOf(it) === standing)
      .map((it) => it.student.id);
  const [ready, doubtful] = [idsOf('ready'), idsOf('check')];
  const tickedIds = [
    ...ready.filter((id) => taps[id] ?? true),
    ...doubtful.filter((id) => taps[id]),
  ];
  // With nobody left to issue to, pressing again has the server confirm that each one exists.
  const isFinished = ready.length + doubtful.length === 0;
  const studentIds = isFinished ? idsOf('issued') : tickedIds;

  const footer = query.data?.canIssue &&
    (!isFinished || studentIds.length > 0 || !issuing.mutation.isIdle) && (
      <>
        <IssueOutcome {...issuing} />
        <Button
          icon="ribbon-outline"
          variant={isFinished ? 'secondary' : 'primary'}
          label={
            tickedIds.length > 0
              ? t('certificates.issue.confirm', { count: tickedIds.length })
              : t('certificates.issue.title')
          }
          disabled={studentIds.length === 0}
          loading={issuing.mutation.isPending}
          onPress={() =>
            issuing.mutation.mutate(studentIds, { onSuccess: () => setTaps(withoutTicks) })
          }
        />
      </>
    );

  return (
    <Screen
      title={t('certificates.issue.title')}
      subtitle={query.data?.course.title}
      footer={footer}
    >
      <QueryView
        query={query}
        empty={{
          icon: 'people-outline',
          title: t('certificates.issue.noStudents'),
          message: t('certificates.issue.noStudentsHint'),
        }}
      >
        {(candidates) => (
          <CandidateList
            {...candidates}
            tickedIds={tickedIds}
            onTick={(studentId, isTicked) => setTaps({ ...taps, [studentId]: isTicked })}
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** A tick that has been used must not come back if that certificate is revoked. */
function withoutTicks(taps: Record<string, boolean>): Record<string, boolean> {
  return Object.fromEntries(Object.entries(taps).filter(([, isTicked]) => !isTicked));
}
