/** What an `Accept` or `Accept-Language` header asks for, in lower case, the most wanted first. */
export function preferencesIn(header = ''): string[] {
  return header
    .toLowerCase()
    .split(',')
    .map((range) => ({
      name: range.replace(/;.*/, '').trim(),
      weight: Number(/;\s*q=([^;]*)/.exec(range)?.[1] ?? 1),
    }))
    .filter(({ weight }) => weight > 0)
    .sort((first, second) => second.weight - first.weight)
    .map(({ name }) => name);
}
