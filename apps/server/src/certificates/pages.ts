export function verificationPages(): void {}
