import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

interface Props<Item> {
  items: Item[];
  /** How many are drawn at first. */
  first?: number;
  children: (item: Item) => ReactNode;
}

const STEP = 40;

/** A long list among other content, drawn a part at a time. */
export function ShowMore<Item>({ items, first = STEP, children }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  return (
    <>
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <Button
          variant="ghost"
          label={`${t('common.showMore')} (${items.length - count})`}
          onPress={() => setCount(count + STEP)}
        />
      )}
    </>
  );
}
