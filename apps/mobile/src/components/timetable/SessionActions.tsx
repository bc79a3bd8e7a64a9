import { canBeCovered, mayArrangeCover } from '@makerspace/domain/covers/rules';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverAnswers } from '@/components/covers/CoverAnswers';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useColleagues } from '@/hooks/useColleagues';
import { useCoverStep, useOpenCovers } from '@/hooks/useCovers';
import { useNow } from '@/hooks/useNow';

import { CancelButton } from './CancelButton';

/** Who teaches a session, and what the user's role may do about it. */
export function SessionActions({ session }: { session: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { me, labelOf } = useColleagues(session.hubId);
  const covers = useOpenCovers().data?.items;
  const ask = useCoverStep('ask');

  const { id } = session;
  const isAhead = canBeCovered(session, now);
  const cover = isAhead ? covers?.find(({ sessionId }) => sessionId === id) : undefined;
  const takesGuests = isAhead && session.isSpecial && Date.parse(session.startsAt) > now;
  return (
    <Section title={t('staff.session.arrangements')}>
      <Card>
        {session.description !== undefined && <Text variant="small">{session.description}</Text>}
        <Text variant="label">
          {t('staff.session.taughtBy', { trainer: labelOf(session.trainerId) })}
        </Text>
        {me.isCoordinator && (
          <>
            <Button
              label={t('staff.session.change')}
              icon="create-outline"
              variant="secondary"
              onPress={() => router.push(`/edit-session?id=${id}`)}
            />
            <CancelButton session={session} />
          </>
        )}
        {cover && <Notice tone="warning" icon="swap-horizontal" message={t('staff.cover.open')} />}
        {cover && (
          <Inline>
            <CoverAnswers cover={cover} />
          </Inline>
        )}
        {!cover && isAhead && mayArrangeCover(session, me) && (
          <Button
            label={t('staff.cover.ask')}
            icon="swap-horizontal"
            variant="secondary"
            loading={ask.isPending}
            onPress={() => ask.mutate(id)}
          />
        )}
        {me.isCoordinator && takesGuests && (
          <Button
            label={t('staff.session.invite')}
            icon="mail-outline"
            variant="secondary"
            onPress={() => router.push(`/invite/${id}`)}
          />
        )}
      </Card>
    </Section>
  );
}
