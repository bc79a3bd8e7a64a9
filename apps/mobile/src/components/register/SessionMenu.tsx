import { sessionName } from '@makerspace/domain/sessions/name';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionActions } from '@/components/timetable/SessionActions';
import { IconButton, OnTeal } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';

/** The header's way to all that can be done with a session besides taking its register. */
export function SessionMenu({ session }: { session: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  // A sheet would stay over the screen that one of its buttons opens.
  useFocusEffect(useCallback(() => () => setOpen(false), []));
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('attendance.session.options')}
        testID="session-menu"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OnTeal value={false}>
          <Sheet
            title={sessionName(session)}
            subtitle={format.dateTimeRange(session.startsAt, session.endsAt)}
            onClose={() => setOpen(false)}
          >
            <SessionActions session={session} />
          </Sheet>
        </OnTeal>
      )}
    </>
  );
}
