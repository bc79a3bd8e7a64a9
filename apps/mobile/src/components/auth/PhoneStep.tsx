import { normalizePhone } from '@makerspace/domain/phone';
import { isNetworkFailure } from '@makerspace/sync/api-error';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { useCodesComeFromHub } from '@/hooks/useInstallation';
import type { SignIn } from '@/hooks/useSignIn';

import { SignInProblem } from './SignInProblem';

interface Props {
  signIn: SignIn;
  typed: string;
  onType: (typed: string) => void;
}

export function PhoneStep({ signIn, typed, onType }: Props): ReactElement {
  const { t } = useTranslation();
  const [attempted, setAttempted] = useState(false);
  const action = useCodesComeFromHub() ? 'account.code.next' : 'common.signIn.sendCode';
  const phone = normalizePhone(typed);
  const send = (): void => {
    setAttempted(true);
    if (phone) void signIn.send(phone);
  };
  return (
    <>
      <Input
        label={t('common.signIn.phone')}
        placeholder={t('common.signIn.phoneExample')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        value={typed}
        onChange={onType}
        onSubmitEditing={send}
        error={attempted && !phone ? t('common.form.phone') : undefined}
      />
      <SignInProblem signIn={signIn} />
      <Button
        label={t(isNetworkFailure(signIn.error) ? 'common.retry' : action)}
        loading={signIn.busy === 'send'}
        onPress={send}
      />
    </>
  );
}
