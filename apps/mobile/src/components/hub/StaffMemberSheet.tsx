import type { StaffDuty } from '@makerspace/domain/hubs/schemas';
import type { StaffRole } from '@makerspace/domain/people';
import { formatPhone } from '@makerspace/domain/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useRemoveStaff } from '@/hooks/useHub';
import { confirm } from '@/store/confirm.store';
import { useSessionStore } from '@/store/session.store';

import { StaffChoice } from './StaffChoice';

interface Props {
  hubId: string;
  member: StaffDuty;
  staff: StaffDuty[];
  onClose: () => void;
}

export function StaffMemberSheet({ hubId, member, staff, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const remove = useRemoveStaff(hubId, member.id);
  const userId = useSessionStore((state) => state.user?.id);
  const others = staff.filter(({ id }) => id !== member.id);
  const [successorId, setSuccessorId] = useState(
    (others.find(({ id }) => id === userId) ?? others[0])?.id,
  );
  const phone = formatPhone(member.phone ?? '');
  const isLastCoordinator = !others.some(({ roles }) => roles.includes('coordinator'));
  const removable = member.roles.filter((role) => role === 'trainer' || !isLastCoordinator);
  const leavesSessions =
    member.roles.length === 1 && removable.length === 1 && member.upcomingSessions > 0;

  async function removeRole(role: StaffRole): Promise<void> {
    const isConfirmed = await confirm({
      title: t('hub.staff.removeTitle', { phone }),
      message: t('hub.staff.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const removal = { role, successorId: leavesSessions ? successorId : undefined };
    remove.mutate(removal, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={phone}
      subtitle={t('hub.staff.upcoming', { count: member.upcomingSessions })}
      onClose={onClose}
    >
      {leavesSessions && (
        <StaffChoice
          label={t('hub.staff.successor')}
          staff={others}
          value={successorId}
          onChange={setSuccessorId}
        />
      )}
      {isLastCoordinator && <Notice message={t('hub.errors.last_coordinator')} />}
      <FailureNotice error={remove.error} />
      {removable.map((role) => (
        <Button
          key={role}
          variant="danger"
          label={t(`hub.staff.remove.${role}`)}
          loading={remove.isPending}
          onPress={() => removeRole(role)}
        />
      ))}
    </Sheet>
  );
}
