import { canBeCovered } from '@makerspace/domain/covers/rules';
import type { CoverRequest } from '@makerspace/domain/covers/schemas';
import { sessionName } from '@makerspace/domain/sessions/name';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useColleagues } from '@/hooks/useColleagues';
import { useOpenCovers } from '@/hooks/useCovers';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

import { CoverAnswers } from './CoverAnswers';

function CoverCard({ cover }: { cover: CoverRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { session } = cover;
  const { labelOf } = useColleagues(session.hubId);
  return (
    <ActionCard
      testID="cover-request"
      buttons={<CoverAnswers cover={cover} />}
      icon="swap-horizontal"
      tone="warning"
      title={sessionName(session)}
      subtitle={format.dateTimeRange(session.startsAt, session.endsAt)}
      onPress={() => router.push(`/session/${session.id}`)}
    >
      <Text variant="caption" muted>
        {t('staff.session.taughtBy', { trainer: labelOf(session.trainerId) })}
      </Text>
    </ActionCard>
  );
}

/** A section of the staff home, which takes no room while nobody needs cover. */
export function CoverRequests(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const covers = useOpenCovers().data?.items.filter(({ session }) => canBeCovered(session, now));
  if (!covers?.length) return null;
  return (
    <Section title={t('staff.cover.title')}>
      {covers.map((cover) => (
        <CoverCard key={cover.id} cover={cover} />
      ))}
    </Section>
  );
}
