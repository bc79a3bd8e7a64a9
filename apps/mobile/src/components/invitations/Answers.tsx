import type { Invitation } from '@makerspace/domain/invitations/schemas';
import type { InvitationStatus } from '@makerspace/domain/invitations/status';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { Inline } from '@/components/ui/Stack';

import { GuestSheet } from './GuestSheet';
import { StatusBadge } from './StatusBadge';

const ORDER: InvitationStatus[] = ['accepted', 'declined', 'pending', 'expired'];

interface Props {
  invitations: Invitation[];
  students: StudentBadge[];
  /** Whether invitations can still be renewed or withdrawn. */
  isOpen: boolean;
}

export function Answers({ invitations, students, isOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const statusOf = new Map(invitations.map((it) => [it.studentId, it.status]));
  const groups = ORDER.map((status) => ({
    status,
    guests: students.filter(({ id }) => statusOf.get(id) === status),
  })).filter(({ guests }) => guests.length > 0);
  const rows = groups.flatMap(({ status, guests }) => guests.map((it) => ({ ...it, status })));
  const [openId, setOpenId] = useState<string>();
  const invitation = invitations.find(({ id }) => id === openId);
  const chosen = students.find(({ id }) => id === invitation?.studentId);
  return (
    <Section title={t('family.invite.answers')}>
      <Inline gap="xs">
        {groups.map(({ status, guests }) => (
          <StatusBadge key={status} status={status} count={guests.length} />
        ))}
      </Inline>
      <Card flush>
        <ShowMore items={rows} first={30}>
          {({ id, publicCode, avatarKey, status }) => (
            <Row
              flat
              key={id}
              testID="answer"
              title={publicCode}
              leading={<Avatar avatarKey={avatarKey} />}
              trailing={<StatusBadge status={status} />}
              onPress={
                isOpen
                  ? () => setOpenId(invitations.find((it) => it.studentId === id)?.id)
                  : undefined
              }
            />
          )}
        </ShowMore>
      </Card>
      {chosen && invitation && (
        <GuestSheet
          invitation={invitation}
          publicCode={chosen.publicCode}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}
