import type { Project } from '@makerspace/domain/projects/schemas';
import { dayOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { NextPage } from '@/components/ui/NextPage';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Inline, Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useCramped } from '@/hooks/useCramped';
import { useFormat } from '@/hooks/useFormat';
import { usePortfolio } from '@/hooks/useProjects';
import { radius, space } from '@/theme/layout';

import { ProjectPicture } from './ProjectPicture';
import { PublicityBadge } from './PublicityBadge';

const THUMBNAIL = 72;

function ProjectCard({ project, isNewest }: { project: Project; isNewest: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cramped = useCramped();
  const { id, studentId, title, images, pdf, createdAt } = project;
  const cover = images[0] ?? pdf;
  const banner = isNewest ? images[0] : undefined;
  const thumbnail = cover ? (
    <ProjectPicture projectId={id} fileId={cover.id} size="thumb" style={styles.thumbnail} />
  ) : (
    <IconTile icon="construct-outline" tone="amber" size={THUMBNAIL} />
  );

  return (
    <Tappable
      testID="project"
      onPress={() => router.push({ pathname: '/project/[id]', params: { id, studentId } })}
    >
      <Card flush style={styles.card}>
        {banner && (
          <ProjectPicture projectId={id} fileId={banner.id} size="medium" style={styles.banner} />
        )}
        <Row
          flat
          title={title}
          subtitle={format.day(dayOf(createdAt))}
          leading={banner || cramped ? undefined : thumbnail}
        >
          <Inline gap="xs" style={styles.badges}>
            <PublicityBadge project={project} />
            {pdf && <Badge label={t('projects.pdf.badge')} icon="document-text" />}
            {project.avatarKeys.length > 1 && (
              <Badge
                label={t('projects.list.group', { total: project.avatarKeys.length })}
                icon="people-outline"
              />
            )}
          </Inline>
        </Row>
      </Card>
    </Tappable>
  );
}

/** A child's projects, newest first. */
export function ProjectList({
  studentId,
  emptyMessage,
  hasPending = false,
}: {
  studentId: string;
  emptyMessage?: string;
  /** Projects that are still on this device are shown above it. */
  hasPending?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const message = emptyMessage ?? t('projects.list.emptyForFamily');
  const portfolio = usePortfolio(studentId);
  return (
    <QueryView
      query={portfolio}
      compact={hasPending}
      empty={
        hasPending
          ? undefined
          : { icon: 'construct-outline', title: t('projects.list.empty'), message }
      }
    >
      {({ items }) => (
        <Stack>
          {items.map((project, index) => (
            <ProjectCard key={project.id} project={project} isNewest={index === 0} />
          ))}
          <NextPage query={portfolio} />
        </Stack>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  banner: { aspectRatio: 16 / 10 },
  thumbnail: { width: THUMBNAIL, aspectRatio: 1, borderRadius: radius.control },
  badges: { marginTop: space.xs },
});
