import type { FeedbackNote, NotesQuery } from '@makerspace/domain/feedback/schemas';
import { dayOf } from '@makerspace/domain/time';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NextPage } from '@/components/ui/NextPage';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { useFeedbackNotes } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';

import { Opinion } from './Opinion';

/** One page of notes, and then the next on request. */
export function NotesPage({ hubId, page }: { hubId: string; page: NotesQuery }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView
      compact
      query={useFeedbackNotes(hubId, page)}
      empty={{ icon: 'chatbubble-outline', title: t('family.review.noNotes') }}
    >
      {({ items, next }) => (
        <>
          {items.map((note) => (
            <NoteRow key={note.id} note={note} />
          ))}
          {next && (
            <NextPage>
              <NotesPage hubId={hubId} page={{ ...page, after: next }} />
            </NextPage>
          )}
        </>
      )}
    </QueryView>
  );
}

function NoteRow({ note }: { note: FeedbackNote }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const about = note.sessionStartsAt
    ? format.day(dayOf(note.sessionStartsAt), 'weekday')
    : t('family.review.wholeCourse');
  return (
    <Row testID="note" title={note.courseTitle} subtitle={`${about} · ${note.student.publicCode}`}>
      <Opinion {...note} />
    </Row>
  );
}
