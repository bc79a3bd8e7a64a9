import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectDetail } from '@/components/projects/ProjectDetail';
import { Empty } from '@/components/ui/Empty';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useProject } from '@/hooks/useProjects';

export default function ProjectScreen(): ReactElement {
  const { id, studentId } = useLocalSearchParams<{ id: string; studentId?: string }>();
  const { t } = useTranslation();
  const project = useProject(id, studentId);
  if (project.data) return <ProjectDetail key={id} project={project.data} />;
  return (
    <Screen title={t('projects.title')}>
      <QueryView query={project}>
        {() => <Empty icon="construct-outline" title={t('projects.gone')} />}
      </QueryView>
    </Screen>
  );
}
