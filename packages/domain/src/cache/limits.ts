export const MAX_CHECKED_REPLIES = 30;
