import { ROUTES } from '@makerspace/domain/api/routes';

export const CHANGING_ROUTES = Object.keys(ROUTES).filter((name) => !name.startsWith('GET '));

/** The app calls these of its own accord. */
export const UNPROMPTED_ROUTES = [
  'POST /cache/check',
  'POST /hubs/:id/acts',
  'POST /spare-student-ids',
];

/** The route of a request that does something at a person's bidding. */
export function actOf(method: string, pathname: string) {
  return CHANGING_ROUTES.filter((name) => !UNPROMPTED_ROUTES.includes(name)).find((name) =>
    new RegExp(`^${name.replace(' ', ' /api').replace(/:\w+/g, '[^/]+')}$`).test(
      `${method} ${pathname}`,
    ),
  );
}
