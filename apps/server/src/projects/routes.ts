export function projectRoutes(): void {}
