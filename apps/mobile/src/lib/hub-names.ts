import { t } from 'i18next';

const MOST_NAMED = 2;

/** The hubs of some roles by name, or by their number when names would fill the screen. */
export function hubNames(roles: { hubId: string; hubName: string }[] = []): string[] {
  const names = [...new Map(roles.map(({ hubId, hubName }) => [hubId, hubName])).values()];
  return names.length > MOST_NAMED ? [t('term.hubs', { count: names.length })] : names;
}
