export const LANGUAGES = ['en', 'ta', 'si'] as const;
export type Language = (typeof LANGUAGES)[number];

export const STAFF_ROLES = ['trainer', 'coordinator'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const ROLES = ['parent', ...STAFF_ROLES] as const;
export type Role = (typeof ROLES)[number];
