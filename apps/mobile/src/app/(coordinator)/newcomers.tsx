import type { Newcomer } from '@makerspace/domain/merging/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdmitSheet } from '@/components/merging/AdmitSheet';
import { MergeSheet } from '@/components/merging/MergeSheet';
import { NewcomerCard } from '@/components/merging/NewcomerCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ShowMore } from '@/components/ui/ShowMore';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useNewcomers } from '@/hooks/useMerging';

export default function NewcomersScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const query = useNewcomers(hubId);
  const [admitting, setAdmitting] = useState<Newcomer>();
  const [merging, setMerging] = useState<Newcomer>();

  return (
    <Screen title={t('reports.newcomers.title')} subtitle={hubName}>
      <QueryView
        query={query}
        empty={{
          icon: 'checkmark-done',
          title: t('reports.newcomers.none'),
          message: t('reports.newcomers.noneHint'),
        }}
      >
        {({ items }) => (
          <ShowMore items={items}>
            {(item) => (
              <NewcomerCard
                key={item.student.id}
                {...item}
                onAdmit={() => setAdmitting(item)}
                onMerge={() => setMerging(item)}
              />
            )}
          </ShowMore>
        )}
      </QueryView>
      {admitting && (
        <AdmitSheet {...admitting} hubId={hubId} onClose={() => setAdmitting(undefined)} />
      )}
      {merging && (
        <MergeSheet
          student={{ ...merging.student, isNewcomer: true }}
          hubId={hubId}
          onClose={() => setMerging(undefined)}
        />
      )}
    </Screen>
  );
}
