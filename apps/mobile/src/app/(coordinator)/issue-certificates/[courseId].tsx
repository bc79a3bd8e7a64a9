import { isHolder } from '@makerspace/domain/certificates/standing';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CandidateList } from '@/components/certificates/CandidateList';
import { IssueOutcome } from '@/components/certificates/IssueOutcome';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCandidates, useIssuing } from '@/hooks/useCertificates';
import { useCourseLabel } from '@/hooks/useCourseLabel';
import { useTicks } from '@/hooks/useTicks';

export default function IssueCertificatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const courseLabel = useCourseLabel();
  const query = useCandidates(courseId);
  const candidates = query.data?.items ?? [];
  const issuing = useIssuing(courseId);
  const ticks = useTicks(candidates);
  const { eligible, ticked, heldBack } = ticks;
  const isFinished = eligible.length === 0;

  const footer = query.data?.canIssue &&
    (!isFinished || candidates.some(isHolder) || !issuing.isIdle) && (
      <>
        <IssueOutcome issuing={issuing} candidates={candidates} />
        <Button
          icon="ribbon-outline"
          variant={isFinished ? 'secondary' : 'primary'}
          label={
            ticked.length > 0
              ? t('certificates.issue.confirm', { count: ticked.length })
              : t('certificates.issue.title')
          }
          disabled={!isFinished && ticked.length === 0}
          loading={issuing.isPending}
          onPress={() => issuing.mutate({ ticked, heldBack })}
        />
      </>
    );

  return (
    <Screen
      title={t('certificates.issue.title')}
      subtitle={query.data && courseLabel(query.data.course)}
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
        {(roll) => <CandidateList roll={roll} ticks={ticks} />}
      </QueryView>
    </Screen>
  );
}
