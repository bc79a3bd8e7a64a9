import type { ReactElement } from 'react';

import { TARGET } from '@/theme/layout';

import type { MarkTargetProps } from './MarkTarget';
import { pressHandlers } from './touch-press';

const CSS = `
  .mark { display: flex; flex-direction: column; border: 0; min-width: ${TARGET}px; min-height: ${TARGET}px; touch-action: manipulation; user-select: none; }
  .mark:enabled { cursor: pointer; }
  .mark:enabled:active { box-shadow: inset 0 0 0 ${TARGET}px rgba(0, 0, 0, 0.12); }`;

/** A Pressable renders again on each hover, focus and press, which a cheap phone makes felt. */
export function MarkTarget(props: MarkTargetProps): ReactElement {
  const { label, isChosen, onPress, onLongPress, testID, ...rest } = props;
  return (
    <>
      <style href="mark" precedence="default">
        {CSS}
      </style>
      <button
        type="button"
        role={isChosen === undefined ? 'button' : 'radio'}
        data-testid={testID}
        className="mark"
        aria-checked={isChosen}
        aria-label={label}
        {...pressHandlers(onPress, onLongPress)}
        {...rest}
      />
    </>
  );
}
