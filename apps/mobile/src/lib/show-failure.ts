import { toast } from '@/store/toast.store';

import { errorText } from './error-text';

/** For an action with no form of its own to show its failure in. */
export function showFailure(error: unknown): void {
  toast.error(errorText(error));
}
