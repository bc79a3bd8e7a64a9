import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { useUnreadAbout } from '@/hooks/useChildRecords';
import { useSelectedChild } from '@/hooks/useSelectedChild';

/** What a chip's "New" stood for. With one child, the bell says as much. */
export function ChildNews({ studentId }: { studentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const total = useUnreadAbout()(studentId);
  const isOnlyChild = useSelectedChild().query.data?.items.length === 1;
  if (total === 0 || isOnlyChild) return null;
  return (
    <Row
      icon="notifications-outline"
      tone="amber"
      title={t('followUp.home.unread', { total })}
      onPress={() => router.push('/inbox')}
    />
  );
}
