import { NOTE_FIELDS, type NoteField } from '@makerspace/domain/attendance/marks';
import { memo, type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { STATUS_LOOK } from '@/components/sync/status-look';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRow } from '@/hooks/useRegister';
import { useSyncActions } from '@/hooks/useSyncActions';
import { restoreNote } from '@/store/register-changes';

import { HistorySheet } from './HistorySheet';
import { NoteInput } from './NoteInput';

interface NoteProps {
  sessionId: string;
  field: NoteField;
}

/** What became of the user's own text, and the way to every earlier one. */
function NotePast({ sessionId, field }: NoteProps): ReactElement {
  const { t } = useTranslation();
  const { dismiss } = useSyncActions();
  const { value, status, sent, outcomeId } = useRow(sessionId, field);
  const [isOpen, setOpen] = useState(false);
  const title = t(`attendance.notes.${field}`);
  const own = sent || t('attendance.notes.blank');
  return (
    <>
      {status && outcomeId && (
        <Notice
          {...STATUS_LOOK[status]}
          title={t(`attendance.state.${status}`)}
          message={t('attendance.notes.yours', { text: own })}
        >
          <Inline>
            {status === 'superseded' && (
              <Button
                variant="outline"
                label={t('attendance.notes.restoreOwn')}
                onPress={() => restoreNote(sessionId, field, sent ?? '')}
              />
            )}
            <Button
              variant="ghost"
              label={t('sync.dismiss')}
              onPress={() => dismiss([outcomeId])}
            />
          </Inline>
        </Notice>
      )}
      {value !== null && (
        <View style={styles.link}>
          <Button
            variant="ghost"
            icon="time-outline"
            label={t('attendance.notes.history')}
            testID={`history-${field}`}
            onPress={() => setOpen(true)}
          />
        </View>
      )}
      {isOpen && (
        <HistorySheet
          sessionId={sessionId}
          about={{ field }}
          title={title}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface Props {
  sessionId: string;
  firstInput: Ref<TextInput>;
}

export const SessionNotes = memo(function SessionNotes({
  sessionId,
  firstInput,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('attendance.notes.title')}>
      <Text variant="small" muted>
        {t('attendance.notes.hint')}
      </Text>
      {NOTE_FIELDS.map((field, index) => (
        <Stack key={field} gap="xs">
          <NoteInput
            sessionId={sessionId}
            field={field}
            inputRef={index ? undefined : firstInput}
          />
          <NotePast sessionId={sessionId} field={field} />
        </Stack>
      ))}
    </Section>
  );
});

const styles = StyleSheet.create({ link: { alignItems: 'flex-end' } });
