import { courseLabel } from '@makerspace/domain/courses/label';
import type { EndedCourse } from '@makerspace/domain/family/schemas';
import { editableUntil } from '@makerspace/domain/feedback/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { colors } from '@/theme/colors';

import { Opinion } from './Opinion';

interface Props {
  courses: EndedCourse[];
  onRate: (course: EndedCourse) => void;
}

/** A prompt for each ended course, and then its feedback for as long as that can be edited. */
export function CourseFeedback({ courses, onRate }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const now = useNow();
  const open = courses.filter(({ feedback }) => !feedback || now < editableUntil(feedback));
  if (open.length === 0) return null;
  return (
    <Section title={t('family.course.title')}>
      {open.map((course) =>
        course.feedback ? (
          <Row
            key={course.id}
            testID="course-feedback"
            title={courseLabel(course, open, language)}
            subtitle={t('family.course.until', {
              when: format.dateTime(editableUntil(course.feedback)),
            })}
            onPress={() => onRate(course)}
          >
            <Opinion {...course.feedback} />
          </Row>
        ) : (
          <Row
            key={course.id}
            testID="course-prompt"
            icon="school-outline"
            tone="amber"
            title={courseLabel(course, open, language)}
            subtitle={t('family.course.ended', { day: format.day(course.endDate) })}
            onPress={() => onRate(course)}
          >
            <Text variant="label" color={colors.primary}>
              {t('family.course.prompt')}
            </Text>
          </Row>
        ),
      )}
    </Section>
  );
}
