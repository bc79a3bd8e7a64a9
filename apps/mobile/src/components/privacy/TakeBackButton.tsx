import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useWithdrawRequest } from '@/hooks/usePrivacy';
import { showFailure } from '@/store/show-failure';

export function TakeBackButton({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const withdraw = useWithdrawRequest(requestId);
  return (
    <Button
      variant="outline"
      label={t('privacy.requests.takeBack')}
      loading={withdraw.isPending}
      onPress={() => withdraw.mutate(undefined, { onError: showFailure })}
    />
  );
}
