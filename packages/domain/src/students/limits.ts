export const MAX_GUARDIANS = 6;

export const ID_CARDS_PER_PAGE = 10;
export const MAX_ID_CARDS = 2_000;
