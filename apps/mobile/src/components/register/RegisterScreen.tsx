import { isLocked } from '@makerspace/domain/attendance/windows';
import type { Register } from '@makerspace/sync/offline-data';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { QueueBadge } from '@/components/sync/QueueBadge';
import { SessionActions } from '@/components/timetable/SessionActions';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Inline, Stack } from '@/components/ui/Stack';
import { useCramped } from '@/hooks/useCramped';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useOfflineData } from '@/hooks/useOfflineData';
import { useRegisterActions } from '@/hooks/useRegisterActions';

import { FillButton, SaveButton } from './RegisterButtons';
import { RegisterTally } from './RegisterTally';
import { Roster } from './Roster';
import { SessionNotes } from './SessionNotes';

/** It does not follow the marks itself, so a tap redraws only the parts that show them. */
export function RegisterScreen({ register }: { register: Register }): ReactElement {
  const { session } = register;
  const { t } = useTranslation();
  const format = useFormat();
  const cramped = useCramped();
  const now = useNow();
  const { refetch } = useOfflineData();
  const actions = useRegisterActions(session);
  const firstNote = useRef<TextInput>(null);
  const [isCorrecting, setCorrecting] = useState(false);
  const afterLock = isCorrecting ? 'correcting' : 'locked';
  const lock = isLocked(Date.parse(session.endsAt), now) ? afterLock : 'open';

  // These stay under the thumb, unless large text would let them crowd out the roster.
  const tally = session.roster.length > 0 && <RegisterTally session={session} />;
  const fill = lock !== 'locked' && (
    <FillButton session={session} onPress={actions.markAllPresent} />
  );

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
          {!cramped && tally}
          <Inline>
            {lock === 'locked' && (
              <Button
                grow
                variant="outline"
                label={t('attendance.lock.ask')}
                onPress={() => setCorrecting(true)}
              />
            )}
            {!cramped && fill}
            <SaveButton sessionId={session.id} lock={lock} onPress={actions.save} />
          </Inline>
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
      {cramped && tally}
      {cramped && fill}
      <Stack gap="xs">
        <QueueBadge />
        <Roster register={register} isLocked={lock === 'locked'} onMark={actions.mark} />
      </Stack>
      <SessionNotes sessionId={session.id} onWrite={actions.writeNote} firstInput={firstNote} />
      <SessionActions session={session} />
    </Screen>
  );
}
