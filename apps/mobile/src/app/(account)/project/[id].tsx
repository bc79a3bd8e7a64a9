import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NoProjectScreen } from '@/components/projects/NoProjectScreen';
import { ProjectDetail } from '@/components/projects/ProjectDetail';
import { useProject } from '@/hooks/useProjects';

export default function ProjectScreen(): ReactElement {
  const { id, studentId } = useLocalSearchParams<{ id: string; studentId?: string }>();
  const project = useProject(id, studentId);
  if (project.data) return <ProjectDetail key={id} project={project.data} />;
  return <NoProjectScreen query={project} />;
}
