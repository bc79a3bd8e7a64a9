import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyProps } from '@/components/ui/Empty';
import { NextPage } from '@/components/ui/NextPage';
import { QueryView } from '@/components/ui/QueryView';
import { useInbox } from '@/hooks/useInbox';

import { NotificationRow } from './NotificationRow';

export function InboxPages(): ReactElement {
  const { t } = useTranslation();
  const inbox = useInbox();
  const empty: EmptyProps = {
    icon: 'notifications-outline',
    title: t('staff.inbox.none'),
    message: t('staff.inbox.noneMessage'),
  };
  return (
    <QueryView query={inbox} empty={empty}>
      {({ items }) => (
        <>
          {items.map((notification) => (
            <NotificationRow key={notification.id} notification={notification} />
          ))}
          <NextPage query={inbox} />
        </>
      )}
    </QueryView>
  );
}
