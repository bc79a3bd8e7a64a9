import { ApiError } from './api-error';

/** Having no signal, or changing one's mind, is ordinary life and not a fault. */
const ORDINARY = ['offline', 'timeout', 'cancelled', 'unauthorized'];

/** For work whose failure loses nothing. Logs a failure, and resolves with whether it succeeded. */
export async function bestEffort(work: Promise<unknown>): Promise<boolean> {
  try {
    await work;
    return true;
  } catch (error) {
    if (!(error instanceof ApiError && ORDINARY.includes(error.code)))
      console.warn('Carried on after a failure:', error);
    return false;
  }
}
