export function feedbackRoutes(): void {}
