import type { ComponentChildren, VNode } from 'preact';

/** Each answer has its own outline as well as its colour, so it survives a grey print. */
const SIGNS = {
  valid: 'M12 2l8 3v6c0 5-3.3 9-8 11-4.7-2-8-6-8-11V5zM8 11.5l3 3 5-5.5',
  revoked: 'M8 2h8l6 6v8l-6 6H8l-6-6V8zM8.5 8.5l7 7m0-7l-7 7',
  unknown: 'M12 2a10 10 0 100 20 10 10 0 000-20M9 9.5a3 3 0 114.5 2.6c-1 .6-1.5 1-1.5 2M12 17v.2',
  note: 'M12 2a10 10 0 100 20 10 10 0 000-20M12 11v6M12 7.5v.2',
};

export function Sign({ kind }: { kind: keyof typeof SIGNS }): VNode {
  return (
    <svg class="sign" viewBox="0 0 24 24" aria-hidden="true">
      <path d={SIGNS[kind]} />
    </svg>
  );
}

interface Props {
  kind: 'valid' | 'revoked' | 'unknown';
  title: string;
  children: ComponentChildren;
}

export function Verdict({ kind, title, children }: Props): VNode {
  return (
    <section class={`verdict ${kind}`}>
      <Sign kind={kind} />
      <div>
        <h1>{title}</h1>
        {children}
      </div>
    </section>
  );
}
