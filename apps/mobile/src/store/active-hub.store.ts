import { rememberedChoice } from './remembered-choice';

/** It counts only while the user is staff there. */
export const [useChosenHub, chooseHub] = rememberedChoice('active-hub');
