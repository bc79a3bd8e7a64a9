import type { CertificateCourses } from '@makerspace/domain/certificates/schemas';
import type { Course } from '@makerspace/domain/courses/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Inline } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/layout';

function Tallies({ standings }: CertificateCourses['ended'][number]): ReactElement {
  const { t } = useTranslation();
  const { review, ready, check, issued } = standings;
  const badges = [
    { name: 'review', tone: 'danger', total: review },
    { name: 'eligible', tone: 'amber', total: ready + check },
    { name: 'issued', tone: 'success', total: issued },
  ] as const;
  return (
    <Inline gap="xs" style={styles.tallies}>
      {badges.map(
        ({ name, tone, total }) =>
          total > 0 && (
            <Badge
              key={name}
              tone={tone}
              label={t(`certificates.groups.${name}.tally`, { total })}
            />
          ),
      )}
    </Inline>
  );
}

export function CourseRows(props: CertificateCourses & { onMore: () => void }): ReactElement {
  const { ended, running, hasMore, onMore } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const about = (course: Course): { title: string; subtitle: string; onPress: () => void } => ({
    title: course.title,
    subtitle: format.dayRange(course.startDate, course.endDate),
    onPress: () => router.push(`/issue-certificates/${course.id}`),
  });
  return (
    <>
      {ended.length > 0 && (
        <Section title={t('certificates.issue.endedCourses')}>
          {ended.map((course) => (
            <Row key={course.id} icon="ribbon" tone="amber" {...about(course)}>
              <Tallies {...course} />
            </Row>
          ))}
          {hasMore && <Button variant="ghost" label={t('common.showMore')} onPress={onMore} />}
        </Section>
      )}
      {running.length > 0 && (
        <Section title={t('certificates.issue.runningCourses')}>
          {running.map((course) => (
            <Row key={course.id} icon="hourglass-outline" tone="neutral" {...about(course)} />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tallies: { marginTop: space.xs },
});
