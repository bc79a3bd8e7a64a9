import { courseLabel } from '@makerspace/domain/courses/label';
import type { FeedbackNote, FeedbackSummary } from '@makerspace/domain/feedback/schemas';
import { sessionName } from '@makerspace/domain/sessions/name';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NextPage } from '@/components/ui/NextPage';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import type { PagedQuery } from '@/hooks/useApiPages';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';

import { Opinion } from './Opinion';

type Courses = Pick<FeedbackSummary, 'courses'>;

export function FeedbackNotes({
  notes,
  courses,
}: Courses & { notes: PagedQuery<'GET /hubs/:id/feedback/notes'> }): ReactElement {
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
            <NoteRow key={note.id} note={note} courses={courses} />
          ))}
          <NextPage query={notes} />
        </>
      )}
    </QueryView>
  );
}

function NoteRow({ note, courses }: Courses & { note: FeedbackNote }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const course = courses.find(({ id }) => id === note.courseId);
  const courseTitle = course ? courseLabel(course, courses, language) : note.courseTitle;
  const about = note.sessionStartsAt
    ? format.dateTime(note.sessionStartsAt)
    : t('family.review.wholeCourse');
  return (
    <Row
      testID="note"
      title={sessionName({ ...note, courseTitle })}
      subtitle={`${about} · ${note.student.publicCode}`}
    >
      <Opinion {...note} />
    </Row>
  );
}
