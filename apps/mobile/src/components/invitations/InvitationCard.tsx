import type { ChildInvitation } from '@makerspace/domain/family/schemas';
import { type Answer, statusAt } from '@makerspace/domain/invitations/status';
import { sessionName } from '@makerspace/domain/sessions/name';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SessionFlags } from '@/components/family/SessionFlags';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRespond } from '@/hooks/useInvitations';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { useSessionStore } from '@/store/session.store';
import { space } from '@/theme/layout';

import { StatusBadge } from './StatusBadge';

export function InvitationCard({ invitation }: { invitation: ChildInvitation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const userId = useSessionStore((state) => state.user?.id);
  const respond = useRespond(invitation.id);
  const { session } = invitation;
  // An answer is final, so the reply can be shown without waiting for the home screen's refresh.
  const known = respond.data?.respondedBy ? respond.data : invitation;
  const status = statusAt(known.status, session, useNow());

  const answering = (answer: Answer): Omit<ComponentProps<typeof Button>, 'label'> => ({
    grow: true,
    disabled: !online || respond.isPending,
    loading: respond.isPending && respond.variables === answer,
    onPress: () => respond.mutate(answer),
  });

  return (
    <Card flush testID="invitation" aria-live="polite" style={styles.card}>
      <Row
        flat
        icon="sparkles"
        tone="amber"
        title={sessionName(session)}
        subtitle={format.dateTimeRange(session.startsAt, session.endsAt)}
      >
        {session.description !== undefined && <Text variant="small">{session.description}</Text>}
        <SessionFlags session={session}>
          {status !== 'pending' && session.status !== 'cancelled' && (
            <StatusBadge status={status} />
          )}
        </SessionFlags>
        {known.respondedBy !== null && known.respondedBy !== userId && (
          <Text variant="caption" muted>
            {t('family.invitation.byOther')}
          </Text>
        )}
      </Row>
      {status === 'pending' && (
        <Stack gap="sm" style={styles.answers}>
          {online ? (
            <FailureNotice error={respond.error} />
          ) : (
            <Notice
              tone="amber"
              icon="cloud-offline-outline"
              message={t('family.invitation.offline')}
            />
          )}
          <Inline>
            <Button
              variant="secondary"
              label={t('family.invitation.decline')}
              {...answering('declined')}
            />
            <Button label={t('family.invitation.accept')} {...answering('accepted')} />
          </Inline>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  answers: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
