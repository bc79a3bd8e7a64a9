import type { certificates as english } from '../en/certificates';

export const certificates: typeof english = {};
