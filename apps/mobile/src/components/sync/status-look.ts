import type { IconName } from '@/components/ui/Icon';
import type { SyncStatus } from '@/hooks/useRegister';
import type { Tone } from '@/theme/colors';

export const STATUS_LOOK: Record<SyncStatus, { tone: Tone; icon: IconName }> = {
  unsaved: { tone: 'neutral', icon: 'pencil' },
  waiting: { tone: 'amber', icon: 'cloud-upload-outline' },
  attention: { tone: 'danger', icon: 'alert-circle' },
  held: { tone: 'info', icon: 'hourglass-outline' },
  superseded: { tone: 'info', icon: 'swap-horizontal' },
};
