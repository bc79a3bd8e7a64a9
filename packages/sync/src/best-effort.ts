/** For work whose failure loses nothing. Resolves with whether it succeeded. */
export async function bestEffort(work: Promise<unknown>): Promise<boolean> {
  return work.then(
    () => true,
    () => false,
  );
}
