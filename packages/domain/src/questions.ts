/** Refusals that a caller can ask for with `?ask=`, so as to put the matter to the user first. */
export const QUESTIONS = ['trainer_busy', 'hub_closed', 'marks_left_out'] as const;
export type Question = (typeof QUESTIONS)[number];
