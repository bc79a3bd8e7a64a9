export function privacyRoutes(): void {}
