import type { Language } from '@makerspace/domain/people';
import type { VNode } from 'preact';

import { OWN_NAMES } from './language';
import { PAGE_WORDS } from './words';

/** The field that marks a posted form as a switch of language. */
export const SWITCH_FIELD = 'switch';

/** Where there is a form, its languages are that form's buttons, so what was typed comes along. */
export function LanguageSwitch({ current, form }: { current: Language; form?: string }): VNode {
  return (
    <nav aria-label={PAGE_WORDS[current].language}>
      {/* Enter presses a form's first button, which must not be a language. */}
      {form && <button form={form} />}
      {Object.entries(OWN_NAMES).map(([lang, name]) => {
        const shared = { lang, 'aria-current': lang === current || undefined, children: name };
        return form ? (
          <button
            form={form}
            name={SWITCH_FIELD}
            formMethod="post"
            formAction={`?lang=${lang}`}
            formNoValidate
            {...shared}
          />
        ) : (
          <a href={`?lang=${lang}`} {...shared} />
        );
      })}
    </nav>
  );
}
