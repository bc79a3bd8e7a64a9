import { formatPhone } from '@makerspace/domain/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddStaffSheet } from '@/components/hub/AddStaffSheet';
import { StaffMemberSheet } from '@/components/hub/StaffMemberSheet';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useStaffDuties } from '@/hooks/useHub';
import { useSessionStore } from '@/store/session.store';

export default function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const userId = useSessionStore((state) => state.user?.id);
  const duties = useStaffDuties(hubId);
  const [isAdding, setIsAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const staff = duties.data?.items ?? [];
  const open = staff.find(({ id }) => id === openId);

  return (
    <Screen
      title={t('hub.menu.staff')}
      subtitle={hubName}
      footer={
        <Button
          icon="person-add-outline"
          label={t('hub.staff.add')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <QueryView query={duties}>
        {({ items }) =>
          items.map(({ id, phone, roles }) => (
            <Row
              key={id}
              icon={roles.includes('coordinator') ? 'key-outline' : 'construct-outline'}
              tone={roles.includes('coordinator') ? 'amber' : 'brand'}
              title={formatPhone(phone ?? '')}
              subtitle={roles.map((role) => t(`common.roles.${role}`)).join(' · ')}
              trailing={id === userId && <Badge label={t('hub.staff.you')} />}
              onPress={() => setOpenId(id)}
            />
          ))
        }
      </QueryView>
      {isAdding && <AddStaffSheet hubId={hubId} onClose={() => setIsAdding(false)} />}
      {open && (
        <StaffMemberSheet
          hubId={hubId}
          member={open}
          staff={staff}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}
