import type { Mark } from '@makerspace/domain/attendance/marks';
import { searchByCode } from '@makerspace/domain/students/public-code';
import type { Register } from '@makerspace/sync/offline-data';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { RegisterActions } from '@/hooks/useRegisterActions';
import type { Lock } from '@/hooks/useRegisterLock';
import { type Classmate, tellApart } from '@/lib/lookalikes';
import { useRegisterView } from '@/store/register-view.store';
import { currentRows } from '@/store/rows.store';
import { space } from '@/theme/layout';

import { AddChildSheet } from './AddChildSheet';
import { HistorySheet } from './HistorySheet';
import { type Filter, RegisterTally } from './RegisterTally';
import { RegisterTools } from './RegisterTools';
import { Roster } from './Roster';
import { ScanSheet } from './ScanSheet';
import { offRoster, WalkIns } from './WalkIns';

interface Props {
  register: Register;
  actions: RegisterActions;
  lock: Lock;
  gives: Mark;
  search: string | null;
  onSearch: (search: string | null) => void;
}

/** The children, with the ways to find, count and add them. */
export function RegisterBody({
  register,
  actions,
  lock,
  gives,
  search,
  onSearch,
}: Props): ReactElement {
  const { session, details } = register;
  const { id: sessionId, roster } = session;
  const { t } = useTranslation();
  const [filter, setFilter] = useState<{ by: Filter; hidden: string[] } | null>(null);
  const [sheet, setSheet] = useState<'scan' | 'add' | Classmate | null>(null);
  const classmates = useMemo(
    () =>
      tellApart(
        searchByCode(
          details.students.filter(({ id }) => roster.includes(id)),
          '',
        ),
      ),
    [roster, details.students],
  );

  // Who is hidden is settled now, so marking a child never moves another under the finger.
  const chooseFilter = useCallback(
    (by: Filter | null) => {
      const rows = currentRows(sessionId);
      setFilter(by && { by, hidden: roster.filter((id) => (rows[id]?.value ?? 'none') !== by) });
    },
    [sessionId, roster],
  );

  const isLocked = lock === 'locked';
  const isSearching = search !== null;
  const shown = isSearching
    ? searchByCode(classmates, search)
    : classmates.filter(({ id }) => !filter?.hidden.includes(id));
  const others = search && !isLocked ? searchByCode(offRoster(register), search) : [];
  const arrival = gives === 'late' ? 'late' : 'present';
  const nobody = search ? 'noMatch' : roster.length ? 'noneFiltered' : 'empty';
  const close = (): void => setSheet(null);

  async function scan(): Promise<void> {
    if (await actions.mayMark()) setSheet('scan');
  }

  return (
    <View style={styles.body}>
      <RegisterTools
        search={search}
        onSearch={onSearch}
        onScan={lock === 'open' ? scan : undefined}
      />
      {!isSearching && (
        <RegisterTally session={session} chosen={filter?.by} onChoose={chooseFilter} />
      )}
      <Stack>
        {shown.length > 0 && (
          <Roster
            session={session}
            students={shown}
            gives={gives}
            isLocked={isLocked}
            onTap={actions.tap}
            onHistory={setSheet}
          />
        )}
        <WalkIns students={others} onAdd={({ id }) => actions.mark(id, arrival)} />
        {!shown.length && !others.length && (
          <Text variant="label" muted center style={styles.nobody}>
            {t(`attendance.register.${nobody}`)}
          </Text>
        )}
        {!isLocked && !(isSearching && shown.length) && (
          <Button
            variant="secondary"
            icon="person-add-outline"
            label={t('attendance.add.title')}
            testID="register-add"
            onPress={() => setSheet('add')}
          />
        )}
        {!isLocked && !isSearching && shown.length > 0 && <RosterHint />}
      </Stack>
      {sheet === 'scan' && (
        <ScanSheet
          register={register}
          classmates={classmates}
          onMark={actions.mark}
          onClose={close}
        />
      )}
      {sheet === 'add' && (
        <AddChildSheet
          register={register}
          onAdd={({ id }) => actions.mark(id, arrival)}
          onNewcomer={lock === 'open' ? () => actions.addNewcomer(arrival) : undefined}
          onClose={() => {
            close();
            onSearch(null);
          }}
        />
      )}
      {sheet instanceof Object && (
        <HistorySheet
          sessionId={sessionId}
          about={{ studentId: sheet.id }}
          title={sheet.publicCode}
          onClose={close}
        />
      )}
    </View>
  );
}

function RosterHint(): ReactElement {
  const { t } = useTranslation();
  const view = useRegisterView();
  return (
    <Text variant="caption" muted center>
      {t(`attendance.register.${view}Hint`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The first line's targets are taller than what they show, which is margin enough.
  body: { marginTop: -space.md },
  nobody: { marginTop: space.sm },
});
