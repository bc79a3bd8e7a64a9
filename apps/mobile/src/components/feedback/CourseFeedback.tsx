import type { EndedCourse } from '@makerspace/domain/family/schemas';
import { editableUntil } from '@makerspace/domain/feedback/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { colors } from '@/theme/colors';

import { Opinion } from './Opinion';

interface Props {
  courses: EndedCourse[];
  onRate: (course: EndedCourse) => void;
}

/** A prompt for each ended course that has no feedback yet. */
export function CoursePrompts({ courses, onRate }: Props): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  return courses
    .filter((course) => !course.feedback)
    .map((course) => (
      <Row
        key={course.id}
        testID="course-prompt"
        icon="school-outline"
        tone="amber"
        title={t('family.course.prompt')}
        subtitle={`${course.title} · ${t('family.course.ended', { day: format.day(course.endDate, 'short') })}`}
        onPress={() => onRate(course)}
        style={styles.prompt}
      >
        <Text variant="label" color={colors.amber.dark}>
          {t('family.course.give')}
        </Text>
      </Row>
    ));
}

/** Course feedback that has been given, for as long as it can be edited. */
export function GivenCourseFeedback({ courses, onRate }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const rows = courses.flatMap((course) => {
    const { feedback } = course;
    if (!feedback || editableUntil(feedback) <= now) return [];
    return (
      <Row
        key={course.id}
        testID="course-feedback"
        title={course.title}
        subtitle={t('family.course.until', { when: format.dateTime(editableUntil(feedback)) })}
        onPress={() => onRate(course)}
      >
        <Opinion {...feedback} />
      </Row>
    );
  });
  return rows.length > 0 ? <Section title={t('family.course.title')}>{rows}</Section> : null;
}

const styles = StyleSheet.create({ prompt: { borderWidth: 1, borderColor: colors.amber.border } });
