import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosureCard } from '@/components/closures/ClosureCard';
import { ClosureSheet } from '@/components/closures/ClosureSheet';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ShowMore } from '@/components/ui/ShowMore';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useClosures } from '@/hooks/useClosures';

export default function ClosuresScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const closures = useClosures(hubId);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title={t('term.closures.title')}
      subtitle={hubName}
      footer={
        <Button icon="add" label={t('term.closures.add')} onPress={() => setIsAdding(true)} />
      }
    >
      <QueryView
        query={closures}
        empty={{
          icon: 'lock-open-outline',
          title: t('term.closures.none'),
          message: t('term.closures.noneHint'),
        }}
      >
        {({ items }) => (
          <ShowMore items={items}>
            {(closure) => <ClosureCard key={closure.id} closure={closure} />}
          </ShowMore>
        )}
      </QueryView>
      {isAdding && <ClosureSheet hubId={hubId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
