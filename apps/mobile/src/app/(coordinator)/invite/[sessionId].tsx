import { isOpen } from '@makerspace/domain/invitations/status';
import { sessionName } from '@makerspace/domain/sessions/name';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Answers } from '@/components/invitations/Answers';
import { InviteSheet } from '@/components/invitations/InviteSheet';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useGuestList } from '@/hooks/useInvitations';
import { useNow } from '@/hooks/useNow';

export default function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const query = useGuestList(sessionId);
  const [choosing, setChoosing] = useState(false);
  const canInvite = query.data?.session.isSpecial && isOpen(query.data.session, now);
  return (
    <Screen
      title={t('family.invite.title')}
      footer={
        canInvite && (
          <Button
            icon="person-add-outline"
            label={t('family.invite.choose')}
            onPress={() => setChoosing(true)}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ session, invitations, students }) => (
          <>
            <Row
              icon="sparkles"
              tone="amber"
              title={sessionName(session)}
              subtitle={format.dateTimeRange(session.startsAt, session.endsAt)}
            />
            {!canInvite && (
              <Notice
                message={t(
                  `family.errors.${session.isSpecial ? 'invitations_closed' : 'not_special'}`,
                )}
              />
            )}
            {invitations.length > 0 ? (
              <Answers invitations={invitations} students={students} isOpen={Boolean(canInvite)} />
            ) : (
              <Empty icon="mail-outline" title={t('family.invite.none')} />
            )}
            {choosing && (
              <InviteSheet
                sessionId={session.id}
                students={students.filter(
                  ({ id }) => !invitations.some((it) => it.studentId === id),
                )}
                onClose={() => setChoosing(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
