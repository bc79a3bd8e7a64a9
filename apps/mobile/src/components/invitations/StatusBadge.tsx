import type { InvitationStatus } from '@makerspace/domain/invitations/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

const LOOK: Record<InvitationStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'amber', icon: 'hourglass-outline' },
  accepted: { tone: 'success', icon: 'checkmark' },
  declined: { tone: 'danger', icon: 'close' },
  expired: { tone: 'neutral', icon: 'time-outline' },
};

export function StatusBadge(props: { status: InvitationStatus; count?: number }): ReactElement {
  const { t } = useTranslation();
  const name = t(`family.invitation.status.${props.status}`);
  return <Badge {...LOOK[props.status]} label={`${name} ${props.count ?? ''}`.trim()} />;
}
