import { searchByCode } from '@makerspace/domain/students/public-code';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { Register } from '@makerspace/sync/offline-data';
import { type ReactElement, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { IdCardPreview } from '@/components/students/IdCardPreview';
import { StudentSearch } from '@/components/students/StudentSearch';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toast } from '@/store/toast.store';

import { offRoster, WalkIns } from './WalkIns';

interface Props {
  register: Register;
  /** Resolves with whether the child was added. */
  onAdd: (student: StudentBadge) => Promise<boolean>;
  onNewcomer?: () => Promise<StudentBadge | undefined>;
  onClose: () => void;
}

/** For a child who is not on the roster: one from another class, or one who is new to the hub. */
export function AddChildSheet({ register, onAdd, onNewcomer, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [newcomer, setNewcomer] = useState<StudentBadge>();
  const [isAdding, startAdding] = useTransition();
  const found = searchByCode(offRoster(register), search);

  async function add(student: StudentBadge): Promise<void> {
    if (!(await onAdd(student))) return;
    toast.success(t('attendance.add.added', { code: student.publicCode }));
    onClose();
  }

  if (newcomer)
    return (
      <Sheet
        title={t('attendance.add.added', { code: newcomer.publicCode })}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <IdCardPreview hubName={register.details.hub.name} student={newcomer} />
        <Notice tone="amber" message={t('attendance.add.keepId')} />
      </Sheet>
    );
  return (
    <Sheet
      title={t('attendance.add.title')}
      subtitle={t('attendance.add.hint')}
      onClose={onClose}
      footer={
        onNewcomer &&
        !(search && found.length) && (
          <Button
            variant="outline"
            icon="person-add-outline"
            label={t('attendance.add.newcomer')}
            testID="add-newcomer"
            loading={isAdding}
            onPress={() => startAdding(async () => setNewcomer(await onNewcomer()))}
          />
        )
      }
    >
      <Stack gap="sm">
        <StudentSearch placeholder={t('hub.students.search')} value={search} onChange={setSearch} />
        <WalkIns students={search ? found : []} onAdd={add} />
        {search !== '' && !found.length && (
          <Text variant="small" muted center>
            {t('attendance.add.noMatch')}
          </Text>
        )}
      </Stack>
    </Sheet>
  );
}
