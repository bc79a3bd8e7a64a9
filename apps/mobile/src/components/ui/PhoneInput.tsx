import type { ComponentProps, ReactElement } from 'react';

import { Input } from '@/components/ui/Input';

/** For someone else's number, so the phone must not offer its owner's. */
export function PhoneInput(props: ComponentProps<typeof Input>): ReactElement {
  return <Input icon="call-outline" inputMode="tel" autoComplete="off" {...props} />;
}
