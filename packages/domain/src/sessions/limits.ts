import { DAY_MS } from '../time';

export const MAX_SESSION_MS = DAY_MS;

export const SPECIAL_LIMITS = { title: 80, description: 300 };
