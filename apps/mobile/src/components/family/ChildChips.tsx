import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Choice } from '@/components/ui/Choice';
import { chooseChild } from '@/store/child.store';

interface Props {
  students: StudentBadge[];
  selectedId: string;
}

export function ChildChips({ students, selectedId }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Choice
      label={t('family.children')}
      hideLabel
      value={selectedId}
      onChange={chooseChild}
      options={students.map(({ id, publicCode, avatarKey }) => ({
        value: id,
        label: publicCode,
        leading: <Avatar avatarKey={avatarKey} size={32} />,
      }))}
    />
  );
}
