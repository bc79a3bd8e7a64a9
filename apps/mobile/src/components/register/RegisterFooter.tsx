import type { OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Stack';
import { useStandings, useUnsaved } from '@/hooks/useRegister';
import type { RegisterActions } from '@/hooks/useRegisterActions';
import { marksOf } from '@/lib/marks';

interface Props {
  session: OfflineSession;
  actions: RegisterActions;
  lock: 'open' | 'locked' | 'correcting';
  onAskForCorrection: () => void;
}

const Action = memo(Button);

/** The two main actions, under the thumb wherever the roster is scrolled to. */
export function RegisterFooter({
  session,
  actions,
  lock,
  onAskForCorrection,
}: Props): ReactElement {
  const { t } = useTranslation();
  const marks = marksOf(session.roster, useStandings(session.id));
  const hasChanges = useUnsaved(session.id).length > 0;
  return (
    <Inline>
      {lock === 'locked' && (
        <Action
          grow
          variant="outline"
          label={t('attendance.lock.ask')}
          onPress={onAskForCorrection}
        />
      )}
      {lock !== 'locked' && marks.includes(null) && (
        <Action
          grow
          variant="secondary"
          label={t('attendance.register.allPresent')}
          onPress={actions.markAllPresent}
        />
      )}
      {(lock !== 'locked' || hasChanges) && (
        <Action
          grow
          label={t(lock === 'correcting' ? 'attendance.lock.send' : 'common.save')}
          disabled={!hasChanges}
          onPress={actions.save}
        />
      )}
    </Inline>
  );
}
