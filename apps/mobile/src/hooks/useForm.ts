import { ApiError } from '@makerspace/sync/api-error';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import type * as z from 'zod';

import { errorText } from '@/lib/error-text';

type Errors<Values> = Partial<Record<keyof Values, string>>;

export interface Form<Values, Output> {
  values: Values;
  errors: Errors<Values>;
  /** Why the last submission failed, for a `Notice` near the button. */
  failure: string | undefined;
  busy: boolean;
  dirty: boolean;
  set: (changes: Partial<Values>) => void;
  /** Spread into an Input, Choice, DateField, TimeField, Toggle or Checkbox. */
  field: <Name extends keyof Values>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
  /** Validates, then saves. What was typed is kept whatever happens. */
  submit: (save: (output: Output) => unknown) => Promise<void>;
  reset: (values?: Values) => void;
}

function issueText(issue: z.core.$ZodIssue, value: unknown): string {
  if (!String(value ?? '').trim()) return t('common.form.required');
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    return t(issue.origin === 'string' ? 'common.form.tooLong' : 'common.form.tooBig', { limit });
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return t('common.form.tooSmall', { limit: Number(issue.minimum) });
  }
  const name = String(issue.path[0]);
  if (/phone/i.test(name)) return t('common.form.phone');
  return t(/email/i.test(name) ? 'common.form.email' : 'common.form.invalid');
}

/**
 * A form checked by the schema that the server uses. `messages` replaces the general wording for
 * a field that is filled in but wrong.
 */
export function useForm<Values extends object, Output>(
  schema: z.ZodType<Output>,
  initial: Values,
  messages: Errors<NoInfer<Values>> = {},
): Form<Values, Output> {
  const [clean, setClean] = useState(initial);
  const [values, setValues] = useState(initial);
  const [attempted, setAttempted] = useState(false);
  const [thrown, setThrown] = useState<{ error: unknown }>();
  const [busy, setBusy] = useState(false);
  const saving = useRef(false);

  const issues = (attempted && schema.safeParse(values).error?.issues) || [];
  const refused = thrown?.error instanceof ApiError ? thrown.error.fields : [];
  const errors: Errors<Values> = {};
  for (const name in values) {
    const issue = issues.find(({ path }) => path[0] === name);
    if (issue) errors[name] = (values[name] && messages[name]) || issueText(issue, values[name]);
    else if (refused.includes(name)) errors[name] = messages[name] ?? t('common.form.invalid');
  }
  const unplaced = issues.length > 0 && Object.keys(errors).length === 0;

  const set = (changes: Partial<Values>): void => {
    setValues((current) => ({ ...current, ...changes }));
    setThrown(undefined);
  };

  return {
    values,
    errors,
    failure: thrown ? errorText(thrown.error) : unplaced ? t('common.form.invalid') : undefined,
    busy,
    dirty: JSON.stringify(values) !== JSON.stringify(clean),
    set,
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => {
        const changes: Partial<Values> = {};
        changes[name] = value;
        set(changes);
      },
    }),
    submit: async (save) => {
      const parsed = schema.safeParse(values);
      setAttempted(true);
      if (!parsed.success || saving.current) return;
      saving.current = true;
      setBusy(true);
      setThrown(undefined);
      try {
        setClean(values);
        await save(parsed.data);
      } catch (error) {
        setClean(clean);
        setThrown({ error });
      } finally {
        saving.current = false;
        setBusy(false);
      }
    },
    reset: (next = initial) => {
      setClean(next);
      setValues(next);
      setAttempted(false);
      setThrown(undefined);
    },
  };
}
