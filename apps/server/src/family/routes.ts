export function familyRoutes(): void {}
