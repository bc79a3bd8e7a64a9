import { searchByCode } from '@makerspace/domain/students/public-code';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';

import { StudentSearch } from './StudentSearch';

interface Props {
  students: StudentBadge[];
  value: string[];
  onChange: (studentIds: string[]) => void;
  error?: string;
}

export function StudentPicker({ students, value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = searchByCode(students, search);
  const chosen = new Set(value);

  function tick(some: StudentBadge[], isTicked: boolean): void {
    const next = new Set(value);
    for (const { id } of some) next[isTicked ? 'add' : 'delete'](id);
    onChange([...next]);
  }

  if (students.length === 0) return <Text muted>{t('hub.students.noneToAdd')}</Text>;
  return (
    <View>
      <Field
        label={t('hub.students.chosen', { count: value.length })}
        hint={found.length === 0 ? t('hub.students.noMatch') : undefined}
        error={error}
      >
        <StudentSearch value={search} onChange={setSearch} />
      </Field>
      {found.length > 1 && (
        <Checkbox
          label={t('hub.students.selectAll', { total: found.length })}
          value={found.every(({ id }) => chosen.has(id))}
          onChange={(isTicked) => tick(found, isTicked)}
        />
      )}
      <ShowMore items={found} first={20}>
        {(student) => (
          <Checkbox
            key={student.id}
            label={student.publicCode}
            leading={<Avatar avatarKey={student.avatarKey} size={36} />}
            value={chosen.has(student.id)}
            onChange={(isTicked) => tick([student], isTicked)}
          />
        )}
      </ShowMore>
    </View>
  );
}
