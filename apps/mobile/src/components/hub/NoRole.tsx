import { wordingOf } from '@makerspace/domain/notifications/wording';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Empty } from '@/components/ui/Empty';
import { Loading } from '@/components/ui/Loading';
import { useApiQuery } from '@/hooks/useApi';
import { useLanguage } from '@/hooks/useLanguage';

/** Why an account has nothing to show: its role ended, or no child is linked to it. */
export function NoRole(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const inbox = useApiQuery('GET /notifications', { query: {}, reads: ['inbox'], staleTime: 0 });
  const latest = inbox.data?.items[0];
  const ended = latest?.kind === 'role_ended' ? wordingOf(latest, language) : undefined;
  if (!ended && inbox.isFetching && !inbox.isFetchedAfterMount) return <Loading />;
  return (
    <Empty
      icon={ended ? 'key-outline' : 'people-outline'}
      title={ended?.title ?? t('common.chooseRole.noneTitle')}
      message={ended?.body ?? t('common.chooseRole.noneMessage')}
      action={{ label: t('common.profile.title'), onPress: () => router.push('/profile') }}
    />
  );
}
