import { ROUTES, type Routes } from '@makerspace/domain/api/routes';
import type { ComponentType } from 'react';

// Rooted above the routes, which is how metro.config.js tells this list from the router's own.
const files = require.context('..', true, /^\.\/app\/.*\.tsx$/);

/** The screen at a path such as `/(staff)/sync`, or else the layout of the folder there. */
export function routeComponent(path: string): ComponentType {
  const screen = `./app${path}.tsx`;
  const file = files.keys().includes(screen) ? screen : `./app${path}/_layout.tsx`;
  return files<{ default: ComponentType }>(file).default;
}

/**
 * The schemas share the screens' download, since a third would put zod into the first load. Metro
 * runs them at this call, whereas a re-export would run them at every start.
 */
export function apiRoutes(): Routes {
  return ROUTES;
}
