import { ROUTES, type Routes } from '@makerspace/domain/api/routes';

/** Metro runs a module when it is first used, so the schemas cost nothing until this is called. */
export async function loadApiRoutes(): Promise<Routes> {
  return ROUTES;
}
