import type { hub as english } from '../en/hub';

export const hub: typeof english = {};
