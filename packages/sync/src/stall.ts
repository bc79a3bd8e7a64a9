import { ApiError } from './api-error';

const STALL_MS = 15_000;

/**
 * Runs a transfer that times out when it stops moving, however long it takes in all. It calls
 * `moved` on each sign of life, with how long to wait for the next if that is unusual.
 */
export async function unlessStalled<Result>(
  cancellation: AbortSignal | undefined,
  transfer: (signal: AbortSignal, moved: (patienceMs?: number) => void) => Promise<Result>,
  stallMs = STALL_MS,
): Promise<Result> {
  if (cancellation?.aborted) throw new ApiError('cancelled');
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  let timer = setTimeout(stop, stallMs);
  let isOver = false;
  cancellation?.addEventListener('abort', stop);
  try {
    return await transfer(controller.signal, (patienceMs = stallMs) => {
      clearTimeout(timer);
      if (!isOver) timer = setTimeout(stop, patienceMs);
    });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new ApiError(cancellation?.aborted ? 'cancelled' : 'timeout');
  } finally {
    isOver = true;
    clearTimeout(timer);
    cancellation?.removeEventListener('abort', stop);
  }
}
