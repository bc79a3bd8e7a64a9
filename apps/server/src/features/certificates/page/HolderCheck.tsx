import type { Language } from '@makerspace/domain/people';
import type { VNode } from 'preact';

import { Sign } from './Verdict';
import { VERIFY_WORDS } from './words';

export const HOLDER_FORM = 'holder';

const MAX_TYPED_LENGTH = 40;

export interface Proof {
  typed: string;
  /** None while it has only been typed. */
  verdict?: 'confirmed' | 'refused' | 'malformed';
}

export function HolderCheck({ language, proof }: { language: Language; proof?: Proof }): VNode {
  const words = VERIFY_WORDS[language];
  const form = { id: HOLDER_FORM, method: 'post', action: `?lang=${language}` };
  const value = proof?.typed.slice(0, MAX_TYPED_LENGTH);
  if (proof?.verdict === 'confirmed') {
    return (
      <form class="card confirmed" {...form}>
        <Sign kind="valid" />
        <div>
          <h2>{words.holderConfirmed}</h2>
          <p>{words.holderConfirmedText}</p>
        </div>
        <input type="hidden" name="proof" value={value} />
        <input type="hidden" name="confirmed" />
      </form>
    );
  }

  const isWrong = proof?.verdict !== undefined;
  return (
    <form class="card screen-only" {...form}>
      <h2>{words.holderTitle}</h2>
      {isWrong ? (
        <p id="proof-note" class="refused" role="alert">
          {proof.verdict === 'refused' ? words.holderRefused : words.holderMalformed}
        </p>
      ) : (
        <p id="proof-note" class="soft">
          {words.holderText}
        </p>
      )}
      <label for="proof">{words.holderCode}</label>
      <input
        id="proof"
        name="proof"
        class="code"
        value={value}
        maxLength={MAX_TYPED_LENGTH}
        required
        inputMode="numeric"
        autocomplete="off"
        aria-describedby="proof-note"
        aria-invalid={isWrong}
      />
      <button class="button">{words.holderSubmit}</button>
    </form>
  );
}
