import { isAttended } from '@makerspace/domain/attendance/tally';
import { searchByCode } from '@makerspace/domain/students/public-code';
import type { HubStudent } from '@makerspace/domain/students/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentSearch } from '@/components/students/StudentSearch';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { ShowMore } from '@/components/ui/ShowMore';
import { useHubDetails } from '@/hooks/useHub';
import { useMergeStudents } from '@/hooks/useMerging';
import { useOfflineData } from '@/hooks/useOfflineData';
import { asMark } from '@/lib/marks';
import { toast } from '@/store/toast.store';

import { MergePreview } from './MergePreview';

interface Props {
  student: HubStudent;
  hubId: string;
  onMerged?: (keptId: string) => void;
  onClose: () => void;
}

/** Who was expected, and not seen, at a session that this child attended. */
function useMissingBeside(studentId: string): Set<string> {
  const missing = useOfflineData().sessions.flatMap(({ roster, entries }) => {
    const came = (id: string): boolean => isAttended(asMark(entries[id]?.value));
    return came(studentId) ? roster.filter((id) => !came(id)) : [];
  });
  return new Set(missing);
}

/** Finds a child's other record, and then shows what merging the two would do. */
export function MergeSheet({ student, hubId, onMerged, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const details = useHubDetails(hubId);
  const missing = useMissingBeside(student.id);
  const merge = useMergeStudents();
  const [search, setSearch] = useState('');
  const [choice, setChoice] = useState<{ pair: [HubStudent, HubStudent]; keptId: string }>();
  const found = searchByCode(details.data?.students ?? [], search)
    .filter(({ id }) => id !== student.id)
    .sort((a, b) => Number(missing.has(b.id)) - Number(missing.has(a.id)));

  function save({ pair: [first, second], keptId }: NonNullable<typeof choice>): void {
    const id = keptId === first.id ? second.id : first.id;
    merge.mutate(
      { id, intoId: keptId },
      {
        onSuccess(kept) {
          toast.success(t('reports.merge.done', { code: kept.publicCode }));
          onClose();
          onMerged?.(kept.id);
        },
      },
    );
  }

  return (
    <Sheet
      title={t('reports.merge.title')}
      subtitle={choice ? undefined : t('reports.merge.pick', { code: student.publicCode })}
      onClose={onClose}
      footer={
        choice && (
          <>
            <FailureNotice error={merge.error} />
            <Button
              label={t('reports.merge.action')}
              loading={merge.isPending}
              onPress={() => save(choice)}
            />
          </>
        )
      }
    >
      {choice ? (
        <MergePreview {...choice} onKeep={(keptId) => setChoice({ ...choice, keptId })} />
      ) : (
        <>
          <StudentSearch value={search} onChange={setSearch} />
          <QueryView
            compact
            query={details}
            isEmpty={() => found.length === 0}
            empty={{ icon: 'search', title: t('hub.students.noMatch') }}
          >
            {() => (
              <Card flush>
                <ShowMore items={found} first={10}>
                  {(other) => (
                    <Row
                      key={other.id}
                      flat
                      title={other.publicCode}
                      subtitle={missing.has(other.id) ? t('reports.merge.missing') : undefined}
                      leading={<Avatar avatarKey={other.avatarKey} />}
                      onPress={() =>
                        setChoice({
                          pair: [student, other],
                          keptId: (student.isNewcomer ? other : student).id,
                        })
                      }
                    />
                  )}
                </ShowMore>
              </Card>
            )}
          </QueryView>
        </>
      )}
    </Sheet>
  );
}
