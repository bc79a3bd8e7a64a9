import { NOTE_FIELDS, type NoteField } from '@makerspace/domain/attendance/marks';
import type { ChildSession } from '@makerspace/domain/family/schemas';
import { sessionName } from '@makerspace/domain/sessions/name';
import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MarkBadge } from '@/components/ui/MarkBadge';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { ShowMore } from '@/components/ui/ShowMore';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useChildCalendar } from '@/hooks/useChildRecords';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

import { SessionFlags } from './SessionFlags';

const NOTE_LOOK: Record<NoteField, { icon: IconName; color: string }> = {
  classwork: { icon: 'construct-outline', color: colors.primary },
  outcomes: { icon: 'bulb-outline', color: colors.primary },
  homework: { icon: 'home-outline', color: colors.amber.dark },
};

const notesOf = (session: ChildSession): NoteField[] =>
  NOTE_FIELDS.filter((field) => session[field]);

/** Sessions with anything written, newest first. Missed ones stay, for their homework. */
export function SessionWork({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const calendar = useChildCalendar(studentId);
  const written = calendar.data?.items.filter((session) => notesOf(session).length > 0) ?? [];
  return (
    <QueryView
      query={calendar}
      isEmpty={({ next }) => written.length === 0 && !next}
      empty={{
        icon: 'construct-outline',
        title: t('family.work.empty'),
        message: t('family.work.emptyHint'),
      }}
    >
      {({ next }) => (
        <>
          {written.length === 0 && next && (
            <Notice message={t('family.work.noneSince', { day: format.day(next) })} />
          )}
          <ShowMore items={written} first={10} pages={calendar}>
            {(session) => <WorkCard key={session.id} session={session} />}
          </ShowMore>
        </>
      )}
    </QueryView>
  );
}

function WorkCard({ session }: { session: ChildSession }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card testID="session-work">
      <Inline>
        <View style={styles.title}>
          <Text variant="strong" heading={2}>
            {format.day(dayOf(session.startsAt), 'full')}
          </Text>
          <Text variant="caption" muted>
            {sessionName(session)}
          </Text>
        </View>
        <SessionFlags session={session}>
          {session.mark && session.status !== 'cancelled' && <MarkBadge mark={session.mark} />}
        </SessionFlags>
      </Inline>
      {notesOf(session).map((field) => (
        <View key={field} style={[styles.note, field === 'homework' && styles.homework]}>
          <View style={styles.label}>
            <Icon name={NOTE_LOOK[field].icon} size={16} color={NOTE_LOOK[field].color} />
            <Text variant="badge" color={NOTE_LOOK[field].color}>
              {t(`family.work.${field}`)}
            </Text>
          </View>
          <Text variant="small" selectable>
            {session[field]}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, maxWidth: '100%' },
  note: { gap: space.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  homework: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.amber.tint },
});
