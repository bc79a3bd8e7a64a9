import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Choice } from '@/components/ui/Choice';
import { useUnreadAbout } from '@/hooks/useChildRecords';
import { chooseChild } from '@/store/child.store';

interface Props {
  students: StudentBadge[];
  selectedId: string;
}

export function ChildChips({ students, selectedId }: Props): ReactElement {
  const { t } = useTranslation();
  const unreadAbout = useUnreadAbout();
  return (
    <Choice
      label={t('family.children')}
      hideLabel
      value={selectedId}
      onChange={chooseChild}
      options={students.map(({ id, publicCode, avatarKey }) => ({
        value: id,
        label: publicCode,
        badge: id !== selectedId && unreadAbout(id) > 0 ? t('followUp.home.news') : undefined,
        leading: <Avatar avatarKey={avatarKey} size={32} />,
      }))}
    />
  );
}
