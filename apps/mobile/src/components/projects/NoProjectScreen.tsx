import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Empty } from '@/components/ui/Empty';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';

interface Props {
  query: { data: unknown; error: unknown; refetch: () => unknown };
}

/** Stands in while a project is loading, when it cannot be loaded, and once it is gone. */
export function NoProjectScreen({ query }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('projects.title')}>
      <QueryView query={query}>
        {() => <Empty icon="construct-outline" title={t('projects.gone')} />}
      </QueryView>
    </Screen>
  );
}
