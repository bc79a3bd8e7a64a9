import { isLocked } from '@makerspace/domain/attendance/windows';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { QueueBadge } from '@/components/sync/QueueBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useOfflineData } from '@/hooks/useOfflineData';
import { useRegisterActions } from '@/hooks/useRegisterActions';
import type { Register } from '@/services/device/offline-data';

import { RegisterFooter } from './RegisterFooter';
import { RegisterTally } from './RegisterTally';
import { Roster } from './Roster';
import { SessionNotes } from './SessionNotes';

/** It does not follow the marks itself, so a tap redraws only the parts that show them. */
export function RegisterScreen({ register }: { register: Register }): ReactElement {
  const { session } = register;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { refetch } = useOfflineData();
  const actions = useRegisterActions(session);
  const firstNote = useRef<TextInput>(null);
  const [isCorrecting, setCorrecting] = useState(false);
  const afterLock = isCorrecting ? 'correcting' : 'locked';
  const lock = isLocked(Date.parse(session.endsAt), now) ? afterLock : 'open';

  return (
    <Screen
      title={session.courseTitle}
      subtitle={format.dateTimeRange(session.startsAt, session.endsAt)}
      onRefresh={refetch}
      actions={
        <IconButton
          icon="create-outline"
          label={t('attendance.notes.title')}
          onPress={() => firstNote.current?.focus()}
        />
      }
      footer={
        <>
          {session.roster.length > 0 && <RegisterTally session={session} />}
          <RegisterFooter
            session={session}
            actions={actions}
            lock={lock}
            onAskForCorrection={() => setCorrecting(true)}
          />
        </>
      }
    >
      {session.status === 'cancelled' && (
        <Notice tone="warning" message={t('attendance.register.cancelled')} />
      )}
      {lock !== 'open' && (
        <Notice
          icon="lock-closed"
          title={t('attendance.lock.title')}
          message={t(isCorrecting ? 'attendance.lock.asking' : 'attendance.lock.message')}
        />
      )}
      <Stack gap="xs">
        <QueueBadge />
        <Roster register={register} isLocked={lock === 'locked'} onMark={actions.mark} />
      </Stack>
      <SessionNotes sessionId={session.id} onWrite={actions.writeNote} firstInput={firstNote} />
    </Screen>
  );
}
