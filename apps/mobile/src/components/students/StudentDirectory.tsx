import type { DirectoryEntry } from '@makerspace/domain/directory/schemas';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { QueryView } from '@/components/ui/QueryView';
import { Inline } from '@/components/ui/Stack';
import { useDirectory } from '@/hooks/useFollowUp';

import { PaperFormsSheet } from './PaperFormsSheet';
import { EVERYONE, passes, type StudentFilter, StudentFilters } from './StudentFilters';
import { StudentList } from './StudentList';

interface Props {
  hubId: string;
  students: StudentBadge[];
}

/** The plain list comes from the device's own copy. Only a filter or the forms ask the server. */
export function StudentDirectory({ hubId, students }: Props): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<StudentFilter>();
  const [isRecording, setIsRecording] = useState(false);
  const { data, error, refetch } = useDirectory(hubId, filter !== undefined || isRecording);

  function those(entries: DirectoryEntry[]): StudentBadge[] {
    const ids = new Set(entries.map(({ id }) => id));
    return students.filter(({ id }) => ids.has(id));
  }
  const passing = data?.items.filter((entry) => passes(entry, filter ?? EVERYONE));
  const waiting = passing?.filter(({ takingPart }) => takingPart === 'waiting');

  return (
    <>
      <Inline>
        <Chip
          icon={filter ? 'close' : 'funnel-outline'}
          label={t(filter ? 'followUp.filter.clear' : 'followUp.filter.open')}
          onPress={() => setFilter(filter ? undefined : EVERYONE)}
        />
        <Chip
          icon="document-text-outline"
          label={t('followUp.forms.record')}
          onPress={() => setIsRecording(true)}
        />
      </Inline>
      {filter && <StudentFilters value={filter} onChange={setFilter} />}
      <QueryView
        query={{ data: filter ? passing && those(passing) : students, error, refetch }}
        compact
        empty={{ icon: 'funnel-outline', title: t('followUp.filter.none') }}
      >
        {(shown) => <StudentList students={shown} />}
      </QueryView>
      {isRecording && (
        <PaperFormsSheet
          hubId={hubId}
          waiting={{ data: waiting && those(waiting), error, refetch }}
          onClose={() => setIsRecording(false)}
        />
      )}
    </>
  );
}
