import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/projects/EditorScreen';
import { Empty } from '@/components/ui/Empty';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePortfolio } from '@/hooks/useProjects';

export default function ProjectEditorScreen(): ReactElement {
  const { id, studentId } = useLocalSearchParams<{ id?: string; studentId: string }>();
  const { t } = useTranslation();
  const portfolio = usePortfolio(studentId);
  const project = portfolio.data?.items.find((item) => item.id === id);
  if (portfolio.data && (project || !id))
    return <EditorScreen key={id} portfolio={portfolio.data} project={project} />;
  return (
    <Screen title={t('projects.title')}>
      <QueryView query={portfolio}>
        {() => <Empty icon="construct-outline" title={t('projects.gone')} />}
      </QueryView>
    </Screen>
  );
}
