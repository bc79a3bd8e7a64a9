export function coverRoutes(): void {}
