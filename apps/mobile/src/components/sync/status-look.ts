import type { RowStatus } from '@makerspace/sync/register-rows';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

export const STATUS_LOOK: Record<RowStatus, { tone: Tone; icon: IconName }> = {
  unsaved: { tone: 'neutral', icon: 'pencil' },
  draft: { tone: 'amber', icon: 'pencil' },
  waiting: { tone: 'amber', icon: 'cloud-upload-outline' },
  attention: { tone: 'danger', icon: 'alert-circle' },
  held: { tone: 'info', icon: 'hourglass-outline' },
  accepted: { tone: 'success', icon: 'checkmark-done' },
  declined: { tone: 'danger', icon: 'ban' },
  superseded: { tone: 'info', icon: 'swap-horizontal' },
};
