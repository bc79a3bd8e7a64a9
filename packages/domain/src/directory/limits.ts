/** How many signed forms one request records. */
export const MAX_PAPER_FORMS = 200;
