export function rosterRoutes(): void {}
