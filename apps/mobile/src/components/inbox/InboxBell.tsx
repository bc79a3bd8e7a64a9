import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useInbox } from '@/hooks/useInbox';

export function InboxBell(): ReactElement {
  const { t } = useTranslation();
  const count = useInbox().data?.unread ?? 0;
  return (
    <IconButton
      testID="inbox-bell"
      icon="notifications-outline"
      label={count ? t('staff.inbox.bell', { unread: count }) : t('staff.inbox.title')}
      count={count}
      onPress={() => router.push('/inbox')}
    />
  );
}
