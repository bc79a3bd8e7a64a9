import { searchByCode } from '@makerspace/domain/students/public-code';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { Register } from '@makerspace/sync/offline-data';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentSearch } from '@/components/students/StudentSearch';
import { Empty } from '@/components/ui/Empty';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { useSubjects } from '@/hooks/useRegister';
import type { RegisterActions } from '@/hooks/useRegisterActions';

import { MarkHistorySheet } from './MarkHistorySheet';
import { RosterRow } from './RosterRow';

interface Props {
  isLocked: boolean;
  onMark: RegisterActions['mark'];
}

interface RowsProps extends Props {
  sessionId: string;
  students: StudentBadge[];
  onHistory: (student: StudentBadge) => void;
}

/** Only this part follows the saved marks, so a sync does not redraw the search box. */
function Rows({ sessionId, students, ...row }: RowsProps): ReactElement {
  const lookUp = useSubjects(sessionId);
  return (
    <Stack gap="sm">
      {students.map((student) => (
        <RosterRow key={student.id} student={student} {...lookUp(student.id)} {...row} />
      ))}
    </Stack>
  );
}

export function Roster({ register, ...row }: Props & { register: Register }): ReactElement {
  const { session, details } = register;
  const { t } = useTranslation();
  const cramped = useCramped();
  const [search, setSearch] = useState('');
  const [inspected, setInspected] = useState<StudentBadge | null>(null);
  const students = useMemo(() => {
    const onRoster = new Set(session.roster);
    return details.students.filter(({ id }) => onRoster.has(id));
  }, [session.roster, details.students]);
  const found = searchByCode(students, search);

  if (!students.length)
    return (
      <Empty
        compact
        icon="people-outline"
        title={t('attendance.register.empty')}
        message={t('attendance.register.emptyHint')}
      />
    );
  return (
    <Stack>
      <StudentSearch
        placeholder={t(cramped ? 'common.search' : 'hub.students.search')}
        value={search}
        onChange={setSearch}
      />
      {found.length ? (
        <Rows sessionId={session.id} students={found} onHistory={setInspected} {...row} />
      ) : (
        <Empty
          compact
          icon="search"
          title={t('attendance.register.noMatch')}
          action={{ label: t('attendance.register.clearSearch'), onPress: () => setSearch('') }}
        />
      )}
      {!row.isLocked && found.length > 0 && (
        <Text variant="caption" muted center>
          {t('attendance.register.clearHint')}
        </Text>
      )}
      {inspected && (
        <MarkHistorySheet
          sessionId={session.id}
          student={inspected}
          onClose={() => setInspected(null)}
        />
      )}
    </Stack>
  );
}
