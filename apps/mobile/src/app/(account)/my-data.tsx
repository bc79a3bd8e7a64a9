import { pathOf } from '@makerspace/domain/api/address';
import { canTakeBack } from '@makerspace/domain/privacy/rules';
import { dayOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileButtons } from '@/components/files/FileButtons';
import { ChildRights } from '@/components/privacy/ChildRights';
import { CloseAccount } from '@/components/privacy/CloseAccount';
import { RequestCard } from '@/components/privacy/RequestCard';
import { TakeBackButton } from '@/components/privacy/TakeBackButton';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useOwnConsents, useOwnRequests } from '@/hooks/usePrivacy';

export default function MyDataScreen(): ReactElement {
  const { t } = useTranslation();
  const consents = useOwnConsents();
  const requests = useOwnRequests().data?.items ?? [];
  const name = `${t('privacy.download.fileName')} ${dayOf(useNow())}`;

  return (
    <Screen title={t('common.profile.myData')}>
      <Row
        icon="document-text-outline"
        title={t('common.signIn.privacy')}
        subtitle={t('privacy.notice.hint')}
        onPress={() => router.push('/privacy-notice')}
      />
      <QueryView compact query={consents}>
        {({ items }) => items.map((child) => <ChildRights key={child.student.id} child={child} />)}
      </QueryView>
      {requests.length > 0 && (
        <Section title={t('privacy.requests.mine')}>
          {[...requests].reverse().map((request) => (
            <RequestCard key={request.id} request={request}>
              {request.status === 'open' && canTakeBack(request) && (
                <TakeBackButton requestId={request.id} />
              )}
            </RequestCard>
          ))}
        </Section>
      )}
      <Section title={t('privacy.download.title')}>
        <Card>
          <Text variant="small" muted>
            {t('privacy.download.hint')}
          </Text>
          <FileButtons
            source={{ type: 'zip', name, path: pathOf('GET /me/export') }}
            actions={['save']}
            labels={{ save: t('privacy.download.action') }}
          />
        </Card>
      </Section>
      <CloseAccount />
    </Screen>
  );
}
