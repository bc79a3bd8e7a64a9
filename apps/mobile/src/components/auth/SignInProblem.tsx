import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { SignIn } from '@/hooks/useSignIn';
import { errorText } from '@/lib/error-text';

/** The lock, or a failure that is not about what was typed. */
export function SignInProblem({ signIn: { lock, error } }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation();
  if (lock.running) {
    const message = t('common.signIn.locked', { time: lock.text });
    return <Notice tone="warning" icon="lock-closed" message={message} />;
  }
  return (
    <Notice
      tone="danger"
      message={error && error.code !== 'wrong_code' ? errorText(error) : null}
    />
  );
}
