import type { OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useHasUnsaved, useLaggingStandings } from '@/hooks/useRegister';
import { marksOf } from '@/lib/marks';

const Action = memo(Button);

interface FillProps {
  session: OfflineSession;
  onPress: () => unknown;
}

/** "Mark all present", for as long as anyone is unmarked. */
export function FillButton({ session, onPress }: FillProps): ReactElement | null {
  const { t } = useTranslation();
  if (!marksOf(session.roster, useLaggingStandings(session.id)).includes(null)) return null;
  return (
    <Action
      grow
      variant="secondary"
      label={t('attendance.register.allPresent')}
      onPress={onPress}
    />
  );
}

interface SaveProps {
  sessionId: string;
  lock: 'open' | 'locked' | 'correcting';
  onPress: () => unknown;
}

/** The lock is on marks only, so a locked register has this button while a note is unsaved. */
export function SaveButton({ sessionId, lock, onPress }: SaveProps): ReactElement | null {
  const { t } = useTranslation();
  const hasChanges = useHasUnsaved(sessionId);
  if (lock === 'locked' && !hasChanges) return null;
  const label = t(lock === 'correcting' ? 'attendance.lock.send' : 'common.save');
  return <Action grow label={label} disabled={!hasChanges} onPress={onPress} />;
}
