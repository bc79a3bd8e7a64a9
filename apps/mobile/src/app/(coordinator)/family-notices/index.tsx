import { KINDS } from '@makerspace/domain/notifications/kinds';
import { wordingOf } from '@makerspace/domain/notifications/wording';
import type { Bulletin } from '@makerspace/domain/texts/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedTexts } from '@/components/texts/FailedTexts';
import { Empty } from '@/components/ui/Empty';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useLanguage } from '@/hooks/useLanguage';
import { offerToTell, useHubTexts } from '@/hooks/useTexts';

function BulletinRow({ id, content }: Bulletin): ReactElement {
  const { title, body } = wordingOf(content, useLanguage());
  return (
    <Row
      {...KINDS[content.kind].look}
      title={title}
      subtitle={body}
      onPress={() => offerToTell({ bulletinId: id })}
    />
  );
}

export default function FamilyNoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const active = useActiveHub();
  const linked = useLocalSearchParams<{ hubId?: string }>().hubId;
  const { hubId, hubName } = active.hubs.find((hub) => hub.hubId === linked) ?? active;
  const query = useHubTexts(hubId);
  return (
    <Screen title={t('term.notices.title')} subtitle={hubName}>
      <QueryView query={query}>
        {({ hasGateway, sentToday, dailyCap, failures, bulletins }) => (
          <>
            {hasGateway && (
              <Notice message={t('term.texts.today', { sent: sentToday, cap: dailyCap })} />
            )}
            {failures.length > 0 && <FailedTexts failures={failures} />}
            <Section title={t('term.notices.recent')}>
              {bulletins.map((bulletin) => (
                <BulletinRow key={bulletin.id} {...bulletin} />
              ))}
              {bulletins.length === 0 && (
                <Empty
                  compact
                  icon="chatbubble-outline"
                  title={t('term.notices.none')}
                  message={t('term.notices.noneHint')}
                />
              )}
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
