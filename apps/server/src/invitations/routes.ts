export function invitationRoutes(): void {}
