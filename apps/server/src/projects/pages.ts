export function projectPages(): void {}
