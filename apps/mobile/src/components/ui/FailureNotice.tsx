import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { errorText } from '@/lib/error-text';

/** Why an action failed, in the user's language. Nothing is drawn without an error. */
export function FailureNotice({ error }: { error: unknown }): ReactElement {
  return <Notice tone="danger" message={error ? errorText(error) : null} />;
}
