export function certificateRoutes(): void {}
