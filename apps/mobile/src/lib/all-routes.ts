import type { ComponentType } from 'react';

// Here so that the schemas share the screens' download. A third would put zod into the first load.
export { ROUTES as API_ROUTES } from '@makerspace/domain/api/routes';

// Rooted above the routes, which is how metro.config.js tells this list from the router's own.
const files = require.context('..', true, /^\.\/app\/.*\.tsx$/);

/** A route's component, by the name that the router gives its file, such as `./(family)/_layout.tsx`. */
export function routeComponent(contextKey: string): ComponentType {
  return files<{ default: ComponentType }>(contextKey.replace('./', './app/')).default;
}
