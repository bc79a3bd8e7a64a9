import type { CertificateCourses } from '@makerspace/domain/certificates/schemas';
import type { Course } from '@makerspace/domain/courses/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Inline } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/layout';

import { CourseFileButtons } from './CourseFileButtons';

function Tallies({ standings, outdated }: CertificateCourses['ended'][number]): ReactElement {
  const { t } = useTranslation();
  const { review, ready, check, issued } = standings;
  const badges = [
    { name: 'review', tone: 'danger', total: review },
    { name: 'outdated', tone: 'warning', total: outdated },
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
            <Card key={course.id} flush>
              <Row flat icon="ribbon" tone="amber" {...about(course)}>
                <Tallies {...course} />
              </Row>
              {course.standings.issued + course.standings.review > 0 && (
                <View style={styles.file}>
                  <CourseFileButtons course={course} />
                </View>
              )}
            </Card>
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
  file: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  tallies: { marginTop: space.xs },
});
