import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { FailureNotice } from './FailureNotice';

export type Paging = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'fetchNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError' | 'error'
>;

/** The button under a list from `useApiPages`, for as long as the server has more. */
export function NextPage({
  query,
  onPress,
}: {
  query: Paging;
  onPress?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <FailureNotice error={query.error} />}
      <Button
        variant="ghost"
        label={t('common.showMore')}
        loading={query.isFetchingNextPage}
        onPress={() => {
          onPress?.();
          void query.fetchNextPage();
        }}
      />
    </>
  );
}
