export function announcementRoutes(): void {}
