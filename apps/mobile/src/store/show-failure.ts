import { errorText } from '@/lib/error-text';
import { toast } from '@/store/toast.store';

/** For an action with no form of its own to show its failure in. */
export function showFailure(error: unknown): void {
  toast.error(errorText(error));
}
