import type { Routes } from '@makerspace/domain/api/routes';

export async function loadApiRoutes(): Promise<Routes> {
  return (await import('@/lib/all-routes')).apiRoutes();
}
