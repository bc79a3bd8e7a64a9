import { courseLabel } from '@makerspace/domain/courses/label';
import type { FeedbackSummary, ReviewFilter } from '@makerspace/domain/feedback/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/Choice';
import type { IconName } from '@/components/ui/Icon';
import { PickerField } from '@/components/ui/PickerField';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';

interface Props {
  summary: FeedbackSummary;
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function ReviewFilters({ summary, filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { courses, sessions } = summary;
  const language = useLanguage();
  return (
    <>
      <Filter
        icon="school-outline"
        label={t('family.review.course')}
        all={t('family.review.allCourses')}
        value={filter.courseId}
        onChange={(courseId) => onChange({ courseId })}
        options={courses.map((course) => ({
          value: course.id,
          label: courseLabel(course, courses, language),
        }))}
      />
      {sessions.length > 0 && (
        <Filter
          icon="calendar-outline"
          label={t('family.review.session')}
          all={t('family.review.allSessions')}
          value={filter.sessionId}
          onChange={(sessionId) => onChange({ ...filter, sessionId })}
          options={sessions.map(({ id, title, startsAt, ratings }) => ({
            value: id,
            label: [title, format.dateTime(startsAt), `★\u00a0${ratings.average?.toFixed(1)}`]
              .filter(Boolean)
              .join(' · '),
          }))}
        />
      )}
    </>
  );
}

interface FilterProps {
  icon: IconName;
  label: string;
  /** The label of choosing nothing. */
  all: string;
  options: { value: string; label: string }[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function Filter({ icon, label, all, options, value = '', onChange }: FilterProps): ReactElement {
  const choices = [{ value: '', label: all }, ...options];
  const shown = choices.find((choice) => choice.value === value)?.label ?? null;
  return (
    <PickerField icon={icon} label={label} shown={shown}>
      {(close) => (
        <Choice
          hideLabel
          label={label}
          options={choices}
          value={value}
          onChange={(chosen) => {
            close();
            onChange(chosen || undefined);
          }}
        />
      )}
    </PickerField>
  );
}
