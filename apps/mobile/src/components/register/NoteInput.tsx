import { MAX_NOTE_LENGTH, type NoteField } from '@makerspace/domain/attendance/marks';
import { memo, type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Input } from '@/components/ui/Input';
import { useRow } from '@/hooks/useRegister';
import { device } from '@/services/device.service';
import { stored } from '@/store/register-changes';

interface Props {
  sessionId: string;
  field: NoteField;
  inputRef?: Ref<TextInput>;
}

/** Each keystroke goes to disk. Until what was typed is all there, the field keeps showing it. */
export const NoteInput = memo(function NoteInput(props: Props): ReactElement {
  const { sessionId, field, inputRef } = props;
  const { value, status, outcomeId } = useRow(sessionId, field);
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const [written, setWritten] = useState<string>();
  const [isFocused, setFocused] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  if (!isFocused && typed === written) setTyped(null);

  const text = typed ?? value ?? '';
  const isTooLong = text.length > MAX_NOTE_LENGTH;
  const limitError = isTooLong
    ? t('attendance.notes.tooLong', { limit: MAX_NOTE_LENGTH })
    : undefined;

  async function write(next: string): Promise<void> {
    setTyped(next);
    const fitting = next.slice(0, MAX_NOTE_LENGTH);
    const isStored = !!(await stored(device.register.writeNote(sessionId, field, fitting)));
    setFailed(!isStored);
    setWritten(isStored ? fitting : undefined);
  }

  return (
    <Input
      ref={inputRef}
      multiline
      label={t(`attendance.notes.${field}`)}
      value={text}
      onChange={write}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        if (hasFailed) void write(text);
      }}
      limit={text.length > MAX_NOTE_LENGTH * 0.9 ? MAX_NOTE_LENGTH : undefined}
      hint={status && !outcomeId ? t(`attendance.state.${status}`) : undefined}
      error={hasFailed ? t('attendance.register.notStored') : limitError}
    />
  );
});
