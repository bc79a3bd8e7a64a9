import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddProjectButton } from '@/components/projects/AddProjectButton';
import { AvatarPicker } from '@/components/projects/AvatarPicker';
import { PendingProjects } from '@/components/projects/PendingProjects';
import { ProjectList } from '@/components/projects/ProjectList';
import { Screen } from '@/components/ui/Screen';
import { useMakers, usePendingProjects, usePortfolio } from '@/hooks/useProjects';

export default function PortfolioScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  const { t } = useTranslation();
  const stored = usePortfolio(studentId).data?.student;
  const [student = stored] = useMakers([studentId]);
  const pending = usePendingProjects().filter(({ item }) => item.studentIds.includes(studentId));
  return (
    <Screen
      title={t('projects.portfolio')}
      subtitle={student?.publicCode}
      footer={student && <AddProjectButton studentId={studentId} />}
    >
      <PendingProjects projects={pending} />
      <ProjectList
        studentId={studentId}
        emptyMessage={t('projects.list.emptyForStaff')}
        hasPending={pending.length > 0}
      />
      {stored && <AvatarPicker student={stored} />}
    </Screen>
  );
}
