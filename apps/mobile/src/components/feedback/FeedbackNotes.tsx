import type { FeedbackNote } from '@makerspace/domain/feedback/schemas';
import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NextPage } from '@/components/ui/NextPage';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import type { PagedQuery } from '@/hooks/useApiPages';
import { useFormat } from '@/hooks/useFormat';

import { Opinion } from './Opinion';

export function FeedbackNotes({
  notes,
}: {
  notes: PagedQuery<'GET /hubs/:id/feedback/notes'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView
      compact
      query={notes}
      empty={{ icon: 'chatbubble-outline', title: t('family.review.noNotes') }}
    >
      {({ items }) => (
        <>
          {items.map((note) => (
            <NoteRow key={note.id} note={note} />
          ))}
          <NextPage query={notes} />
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
