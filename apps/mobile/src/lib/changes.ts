/** Only the fields that were edited, so that saving a form undoes nothing that a colleague changed. */
export function changesOf<Values extends Record<string, string>>(
  stored: Values,
  edited: Values,
): Partial<Values> {
  const changes = Object.entries(edited).filter(([name, value]) => value !== stored[name]);
  return Object.fromEntries(changes) as Partial<Values>;
}
