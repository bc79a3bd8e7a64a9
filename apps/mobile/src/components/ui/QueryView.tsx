import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/hooks/useOnline';

import { Empty, type EmptyProps } from './Empty';
import { ErrorView } from './ErrorView';
import { Loading } from './Loading';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  empty?: EmptyProps;
  /** By default, an empty array or a list with no `items`. */
  isEmpty?: (data: Data) => boolean;
  /** For one section of a screen. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

function hasNoItems(data: unknown): boolean {
  const items = data instanceof Object && 'items' in data ? data.items : data;
  return Array.isArray(items) && items.length === 0;
}

/** A query's data, even when it is stale or its refresh failed; otherwise why there is none. */
export function QueryView<Data>(props: Props<Data>): ReactNode {
  const { query, empty, isEmpty = hasNoItems, compact, children } = props;
  const { t } = useTranslation();
  const online = useOnline();
  if (query.data !== undefined) {
    return empty && isEmpty(query.data) ? (
      <Empty compact={compact} {...empty} />
    ) : (
      children(query.data)
    );
  }
  if (!query.error) return <Loading rows={compact ? 1 : 3} />;
  if (!online) {
    return (
      <Empty
        icon="cloud-offline-outline"
        tone="amber"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
        compact={compact}
      />
    );
  }
  return <ErrorView error={query.error} onRetry={query.refetch} compact={compact} />;
}
