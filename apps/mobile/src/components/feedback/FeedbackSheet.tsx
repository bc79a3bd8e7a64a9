import type { AttendedSession, EndedCourse } from '@makerspace/domain/family/schemas';
import {
  editableUntil,
  MAX_COURSE_TEXT,
  MAX_SESSION_NOTE,
} from '@makerspace/domain/feedback/rules';
import { courseRatingSchema, sessionRatingSchema } from '@makerspace/domain/feedback/schemas';
import { sessionName } from '@makerspace/domain/sessions/name';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRateCourse, useRateSession } from '@/hooks/useFeedback';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';

import { RatingSheet } from './RatingSheet';

export type FeedbackSubject = { session: AttendedSession } | { course: EndedCourse };

interface Props {
  studentId: string;
  onClose: () => void;
}

export function FeedbackSheet(props: Props & FeedbackSubject): ReactElement {
  return 'session' in props ? <SessionSheet {...props} /> : <CourseSheet {...props} />;
}

function SessionSheet(props: Props & { session: AttendedSession }): ReactElement {
  const { studentId, session, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { stars = 0, note = '' } = session.feedback ?? {};
  const form = useForm(sessionRatingSchema, { studentId, stars, note });
  return (
    <RatingSheet
      title={t('family.rating.sheet')}
      subtitle={`${sessionName(session)} · ${format.dateTime(session.startsAt)}`}
      form={form}
      stars={form.field('stars')}
      text={{ ...form.field('note'), label: t('family.rating.note'), limit: MAX_SESSION_NOTE }}
      action={t('common.save')}
      save={useRateSession(session.id)}
      onClose={onClose}
    />
  );
}

function CourseSheet({
  studentId,
  course,
  onClose,
}: Props & { course: EndedCourse }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { feedback } = course;
  const { stars = 0, text = '' } = feedback ?? {};
  const form = useForm(courseRatingSchema, { studentId, stars, text });
  return (
    <RatingSheet
      title={t('family.course.prompt')}
      subtitle={`${course.title} · ${format.dayRange(course.startDate, course.endDate)}`}
      form={form}
      stars={form.field('stars')}
      text={{ ...form.field('text'), label: t('family.course.text'), limit: MAX_COURSE_TEXT }}
      terms={
        feedback
          ? t('family.course.until', { when: format.dateTime(editableUntil(feedback)) })
          : t('family.course.window')
      }
      action={t(feedback ? 'common.save' : 'family.course.send')}
      save={useRateCourse(course.id)}
      onClose={onClose}
    />
  );
}
