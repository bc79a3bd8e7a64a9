import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

const STEP = 20;

interface Props<Item> {
  items: Item[];
  /** How many are drawn before the first tap. */
  first: number;
  children: (item: Item) => ReactNode;
}

/** The start of a list that may be years long, and a button for more of it. */
export function ShowMore<Item>({ items, first, children }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  return (
    <>
      {items.slice(0, count).map((item) => children(item))}
      {items.length > count && (
        <Button
          variant="ghost"
          label={t('common.showMore')}
          onPress={() => setCount(count + STEP)}
        />
      )}
    </>
  );
}
