import type { Mark } from '@makerspace/domain/attendance/marks';
import { sessionName } from '@makerspace/domain/sessions/name';
import { dayOf } from '@makerspace/domain/time';
import type { MarkItem } from '@makerspace/sync/kinds/register-item';
import type { Register } from '@makerspace/sync/offline-data';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AddProjectButton } from '@/components/projects/AddProjectButton';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useCramped } from '@/hooks/useCramped';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useRegisterActions } from '@/hooks/useRegisterActions';
import { useRegisterLock } from '@/hooks/useRegisterLock';
import { useStoredScanner } from '@/hooks/useStoredScanner';
import { device } from '@/services/device.service';
import { useRegisterView } from '@/store/register-view.store';

import { FillButtons } from './FillButtons';
import { RegisterBody } from './RegisterBody';
import { RegisterFooter } from './RegisterFooter';
import { SessionMenu } from './SessionMenu';
import { SessionNotes } from './SessionNotes';

/** It does not follow the marks itself, so a tap redraws only the parts that show them. */
export function RegisterScreen({ register }: { register: Register }): ReactElement {
  const { session } = register;
  const { t } = useTranslation();
  const format = useFormat();
  const cramped = useCramped();
  const isToday = dayOf(session.startsAt) === dayOf(useNow());
  const isGrid = useRegisterView() === 'grid';
  const actions = useRegisterActions(session);
  const [lock, setAsking] = useRegisterLock(session);
  const firstNote = useRef<TextInput>(null);
  const [gives, setGives] = useState<Mark>('present');
  const [search, setSearch] = useState<string | null>(null);
  const [filled, setFilled] = useState<MarkItem[]>([]);
  const isSearching = search !== null;
  useStoredScanner();

  async function save(): Promise<void> {
    await actions.save();
    if (lock !== 'correcting') return;
    setAsking(false);
    setFilled([]);
  }

  // These stay under the thumb, unless large text would let them crowd out the children.
  const fills = (
    <FillButtons session={session} onFill={actions.fill} filled={filled} onFilled={setFilled} />
  );
  const footer = (
    <RegisterFooter
      sessionId={session.id}
      lock={lock}
      isSearching={isSearching}
      gives={gives}
      onGives={setGives}
      fills={!cramped && fills}
      onAsk={() => setAsking(true)}
      onSave={save}
    />
  );

  return (
    <Screen
      title={sessionName(session)}
      subtitle={(isToday ? format.timeRange : format.dateTimeRange)(
        session.startsAt,
        session.endsAt,
      )}
      onRefresh={device.sync.sync}
      actions={
        !isSearching && (
          <>
            <IconButton
              icon="create-outline"
              label={t('attendance.notes.title')}
              onPress={() => firstNote.current?.focus()}
            />
            <SessionMenu session={session} />
          </>
        )
      }
      footer={(!isSearching || (isGrid && lock !== 'locked')) && footer}
    >
      {!isSearching && session.status === 'cancelled' && (
        <Notice tone="warning" message={t('attendance.register.cancelled')} />
      )}
      {!isSearching && lock !== 'open' && (
        <Notice icon="lock-closed" message={t(`attendance.lock.${lock}`)} />
      )}
      <RegisterBody
        register={register}
        actions={actions}
        lock={lock}
        gives={gives}
        search={search}
        onSearch={setSearch}
      />
      {!isSearching && cramped && lock !== 'locked' && fills}
      {!isSearching && <AddProjectButton sessionId={session.id} />}
      {!isSearching && <SessionNotes sessionId={session.id} firstInput={firstNote} />}
    </Screen>
  );
}
