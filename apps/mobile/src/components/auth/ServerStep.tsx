import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { errorText } from '@/lib/error-text';
import { chooseServer } from '@/services/server-address.service';
import { serverUrl } from '@/services/server-url.service';

import { StepHeading } from './StepHeading';

/** Phones only: a browser's server is the one that served the app. */
export function ServerStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(serverUrl);
  const choose = useMutation({ mutationFn: () => chooseServer(typed), onSuccess: onDone });
  return (
    <>
      <StepHeading title={t('common.signIn.title')} message={t('common.server.hint')} />
      <Input
        label={t('common.server.address')}
        placeholder={t('common.server.example')}
        icon="server-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={() => choose.mutate()}
        error={choose.error ? errorText(choose.error) : undefined}
      />
      <Button label={t('common.save')} loading={choose.isPending} onPress={() => choose.mutate()} />
      {serverUrl() !== '' && <Button label={t('common.cancel')} variant="ghost" onPress={onDone} />}
    </>
  );
}
