import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorScreen } from '@/components/projects/EditorScreen';
import { NoProjectScreen } from '@/components/projects/NoProjectScreen';
import { usePortfolio } from '@/hooks/useProjects';

export default function ProjectEditorScreen(): ReactElement {
  const { id, studentId } = useLocalSearchParams<{ id?: string; studentId: string }>();
  const portfolio = usePortfolio(studentId);
  const project = portfolio.data?.items.find((item) => item.id === id);
  if (portfolio.data && (project || !id))
    return <EditorScreen key={id} portfolio={portfolio.data} project={project} />;
  return <NoProjectScreen query={portfolio} />;
}
