import { NOTE_FIELDS } from '@makerspace/domain/attendance/marks';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSubjects } from '@/hooks/useRegister';
import type { RegisterActions } from '@/hooks/useRegisterActions';

import { NoteInput } from './NoteInput';

interface Props {
  sessionId: string;
  onWrite: RegisterActions['writeNote'];
  firstInput: Ref<TextInput>;
}

function NoteInputs({ sessionId, firstInput, ...input }: Props): ReactElement[] {
  const lookUp = useSubjects(sessionId);
  return NOTE_FIELDS.map((field, index) => (
    <NoteInput
      key={field}
      field={field}
      {...lookUp(field)}
      inputRef={index === 0 ? firstInput : undefined}
      {...input}
    />
  ));
}

export function SessionNotes(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('attendance.notes.title')}>
      <Text variant="small" muted>
        {t('attendance.notes.hint')}
      </Text>
      <NoteInputs {...props} />
    </Section>
  );
}
