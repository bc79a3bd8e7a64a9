import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxPages } from '@/components/inbox/InboxPages';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useInbox, useMarkAllRead } from '@/hooks/useInbox';
import { showFailure } from '@/store/show-failure';

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { items: [newest] = [], unread = 0 } = useInbox().data ?? {};
  const markRead = useMarkAllRead();
  return (
    <Screen
      title={t('staff.inbox.title')}
      subtitle={unread ? t('staff.inbox.unreadCount', { unread }) : undefined}
    >
      {newest && unread > 0 && (
        <Button
          label={t('staff.inbox.readAll')}
          icon="checkmark-done"
          variant="secondary"
          loading={markRead.isPending}
          onPress={() => markRead.mutate(newest, { onError: showFailure })}
        />
      )}
      <InboxPages />
    </Screen>
  );
}
