export const MAX_GUARDIANS = 6;

export const ID_CARDS_PER_PAGE = 10;
export const MAX_ID_CARDS = 2_000;

/** Student IDs that a device is given at a time, to hand to newcomers while it is offline. */
export const SPARE_IDS_PER_REQUEST = 40;
export const SPARE_IDS_PER_USER = 1_000;
