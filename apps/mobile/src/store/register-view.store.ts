import { rememberedChoice } from './remembered-choice';

type RegisterView = 'grid' | 'rows';

const [useChosenView, choose] = rememberedChoice('register-view');

export const chooseRegisterView: (view: RegisterView) => void = choose;

/** How this device last showed a register. */
export function useRegisterView(): RegisterView {
  return useChosenView() === 'rows' ? 'rows' : 'grid';
}
