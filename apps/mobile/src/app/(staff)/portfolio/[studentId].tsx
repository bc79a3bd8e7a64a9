import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarPicker } from '@/components/projects/AvatarPicker';
import { ProjectList } from '@/components/projects/ProjectList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { usePortfolio } from '@/hooks/useProjects';

export default function PortfolioScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  const { t } = useTranslation();
  const student = usePortfolio(studentId).data?.student;
  const add = (): void => router.push({ pathname: '/project-editor', params: { studentId } });
  return (
    <Screen
      title={t('projects.portfolio')}
      subtitle={student?.publicCode}
      footer={student && <Button label={t('projects.list.add')} icon="add" onPress={add} />}
    >
      <ProjectList studentId={studentId} emptyMessage={t('projects.list.emptyForStaff')} />
      {student && <AvatarPicker student={student} />}
    </Screen>
  );
}
