import { useTranslation } from 'react-i18next';

import { unbrokenPhone } from '@/lib/phone-text';
import { useSessionStore } from '@/store/session.store';

import { useOfflineData } from './useOfflineData';

export interface Colleagues {
  me: { id: string; isCoordinator: boolean };
  staffIds: string[];
  /** No names are stored, so a colleague is known by their number. */
  labelOf: (userId: string) => string;
}

/** A hub's staff as the device knows them. `isCoordinator` follows the role in use. */
export function useColleagues(hubId: string): Colleagues {
  const { t } = useTranslation();
  const { user, activeRole } = useSessionStore();
  const staff = useOfflineData().hubs.find(({ hub }) => hub.id === hubId)?.staff ?? [];
  const coordinates = user?.staffRoles.some(
    (it) => it.hubId === hubId && it.role === 'coordinator',
  );
  return {
    me: { id: user?.id ?? '', isCoordinator: activeRole === 'coordinator' && Boolean(coordinates) },
    staffIds: staff.map(({ id }) => id),
    labelOf(userId) {
      if (userId === user?.id) return t('staff.you');
      const phone = staff.find(({ id }) => id === userId)?.phone;
      return phone ? unbrokenPhone(phone) : t('staff.formerStaff');
    },
  };
}
