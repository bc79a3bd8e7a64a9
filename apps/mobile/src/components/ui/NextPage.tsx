import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

/** A button that gives way to the next page of a server's list, which is only then fetched. */
export function NextPage({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [isWanted, setIsWanted] = useState(false);
  if (isWanted) return children;
  return <Button variant="ghost" label={t('common.showMore')} onPress={() => setIsWanted(true)} />;
}
