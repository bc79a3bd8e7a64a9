import type { Role } from '@makerspace/domain/people';

import type { IconName } from '@/components/ui/Icon';

export const ROLE_ICONS: Record<Role, IconName> = {
  parent: 'heart-outline',
  trainer: 'construct-outline',
  coordinator: 'business-outline',
};
