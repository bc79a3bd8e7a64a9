import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

import { Stars } from './Stars';

/** A guardian's stars, and their words if they wrote any. */
export function Opinion({ stars, text }: { stars: number; text: string }): ReactElement {
  return (
    <>
      <Stars value={stars} />
      {text ? <Text variant="small">{text}</Text> : null}
    </>
  );
}
