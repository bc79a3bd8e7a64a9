import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { NextPage, type Paging } from './NextPage';

const STEP = 40;

/** The part of a long list that is drawn so far, and the button that adds to it. */
export function useShowMore<Item>(
  items: Item[],
  first = STEP,
  step = STEP,
  pages?: Paging,
): { shown: Item[]; more: ReactNode } {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  const more =
    items.length > count ? (
      <Button
        variant="ghost"
        label={t('common.showMore') + (pages?.hasNextPage ? '' : ` (${items.length - count})`)}
        onPress={() => setCount(count + step)}
      />
    ) : (
      pages && <NextPage query={pages} onPress={() => setCount(items.length + step)} />
    );
  return { shown: items.slice(0, count), more };
}

interface Props<Item> {
  items: Item[];
  /** How many are drawn at first. */
  first?: number;
  /** How many each tap adds. */
  step?: number;
  /** Where further items come from, once all of these are drawn. */
  pages?: Paging;
  children: (item: Item) => ReactNode;
}

/** A long list among other content, drawn a part at a time. */
export function ShowMore<Item>({ items, first, step, pages, children }: Props<Item>): ReactElement {
  const { shown, more } = useShowMore(items, first, step, pages);
  return (
    <>
      {shown.map(children)}
      {more}
    </>
  );
}
