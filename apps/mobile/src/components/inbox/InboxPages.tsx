import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyProps } from '@/components/ui/Empty';
import { NextPage } from '@/components/ui/NextPage';
import { QueryView } from '@/components/ui/QueryView';
import { useInboxPage } from '@/hooks/useInbox';

import { NotificationRow } from './NotificationRow';

/** One page, and on request the pages after it. Each starts where the one above now ends. */
export function InboxPages({ before }: { before?: string }): ReactElement {
  const { t } = useTranslation();
  const page = useInboxPage(before);
  const empty: EmptyProps = {
    icon: 'notifications-outline',
    title: t('staff.inbox.none'),
    message: t('staff.inbox.noneMessage'),
  };
  return (
    <QueryView query={page} compact={Boolean(before)} empty={before ? undefined : empty}>
      {({ items, next }) => (
        <>
          {items.map((notification) => (
            <NotificationRow key={notification.id} notification={notification} />
          ))}
          {next && (
            <NextPage>
              <InboxPages before={next} />
            </NextPage>
          )}
        </>
      )}
    </QueryView>
  );
}
