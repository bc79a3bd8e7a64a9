import type { DataRequest } from '@makerspace/domain/privacy/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerSheet } from '@/components/privacy/AnswerSheet';
import { EraseSheet } from '@/components/privacy/EraseSheet';
import { RequestActions } from '@/components/privacy/RequestActions';
import { RequestCard } from '@/components/privacy/RequestCard';
import { Empty } from '@/components/ui/Empty';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useHubRequests } from '@/hooks/usePrivacy';

export default function DataRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const requests = useHubRequests(hubId);
  const [answering, setAnswering] = useState<DataRequest>();
  const [erasing, setErasing] = useState<DataRequest>();

  return (
    <Screen title={t('hub.menu.requests')} subtitle={hubName}>
      <QueryView query={requests}>
        {({ items }) => {
          const open = items.filter(({ status }) => status === 'open');
          const answered = items.filter(({ status }) => status !== 'open').reverse();
          return (
            <>
              {open.length === 0 && (
                <Empty
                  icon="shield-checkmark-outline"
                  title={t('privacy.requests.none')}
                  message={t('privacy.requests.noneMessage')}
                />
              )}
              {open.map((request) => (
                <RequestCard key={request.id} request={request}>
                  <RequestActions
                    request={request}
                    onAnswer={() => setAnswering(request)}
                    onErase={() => setErasing(request)}
                  />
                </RequestCard>
              ))}
              {answered.length > 0 && (
                <Section title={t('privacy.requests.answered')}>
                  {answered.map((request) => (
                    <RequestCard key={request.id} request={request} />
                  ))}
                </Section>
              )}
            </>
          );
        }}
      </QueryView>
      {answering && <AnswerSheet request={answering} onClose={() => setAnswering(undefined)} />}
      {erasing && (
        <EraseSheet
          student={erasing.student}
          requestId={erasing.id}
          onClose={() => setErasing(undefined)}
        />
      )}
    </Screen>
  );
}
