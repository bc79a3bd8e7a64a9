/** A student ID as someone retypes it, such as `ds 4k7q2`, in its printed form. Otherwise null. */
export function parsePublicCode(typed: string): string | null {
  const bare = typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');
  return /^DS[A-Z\d]{5}$/i.test(bare) ? `DS-${bare.slice(2).toUpperCase()}` : null;
}
