import type { ComponentType } from 'react';

// Here so that the schemas share the screens' download. A third would put zod into the first load.
export { ROUTES as API_ROUTES } from '@makerspace/domain/api/routes';

// Rooted above the routes, which is how metro.config.js tells this list from the router's own.
const files = require.context('..', true, /^\.\/app\/.*\.tsx$/);

/** The screen at a path such as `/(staff)/sync`, or else the layout of the folder there. */
export function routeComponent(path: string): ComponentType {
  const screen = `./app${path}.tsx`;
  const file = files.keys().includes(screen) ? screen : `./app${path}/_layout.tsx`;
  return files<{ default: ComponentType }>(file).default;
}
