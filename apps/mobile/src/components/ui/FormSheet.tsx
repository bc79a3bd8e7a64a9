import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { Form } from '@/hooks/useForm';

export type SheetForm<Output> = Pick<
  Form<unknown, Output>,
  'submit' | 'failure' | 'busy' | 'dirty'
>;

interface Props<Output> {
  title: string;
  subtitle?: string;
  form: SheetForm<Output>;
  action: string;
  /** The sheet closes once this resolves. */
  onSave: (output: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Output>(props: Props<Output>): ReactElement {
  const { form, action, onSave, ...sheet } = props;
  const save = (): Promise<void> => form.submit((output) => onSave(output).then(sheet.onClose));
  return (
    <Sheet
      {...sheet}
      dirty={form.dirty}
      footer={
        <>
          <Notice tone="danger" message={form.failure} />
          <Button label={action} loading={form.busy} onPress={save} />
        </>
      }
    />
  );
}
