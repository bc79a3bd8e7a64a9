import { rememberedChoice } from './remembered-choice';

/** Every family tab shows the same child. The choice counts only while that child is the user's. */
export const [useChosenChild, chooseChild] = rememberedChoice('chosen-child');
