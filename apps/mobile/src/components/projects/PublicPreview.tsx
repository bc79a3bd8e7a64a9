import { MAX_PUBLIC_PAGES } from '@makerspace/domain/projects/limits';
import type { Picture, Project } from '@makerspace/domain/projects/schemas';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

import { PhotoViewer } from './PhotoViewer';
import { ProjectPicture } from './ProjectPicture';
import { Credit } from './ProjectWork';

type Shown = Picture & { key: string; label: string; page?: number };

export function publicPicturesOf({ images, pdf }: Project, t: TFunction): Shown[] {
  const photos = images.map((image, index) => ({
    ...image,
    key: image.id,
    label: t('projects.photos.numbered', { number: index + 1, total: images.length }),
  }));
  const pages =
    pdf?.publicCopy === 'ready'
      ? Array.from({ length: pdf.pages }, (_, index) => ({
          ...pdf,
          key: `${pdf.id} ${index}`,
          page: index + 1,
          label: t('projects.pdf.page', { number: index + 1, total: pdf.pages }),
        }))
      : [];
  return [...photos, ...pages];
}

interface Props {
  project: Project;
  onShown: (key: string) => void;
}

/** All that a public page would show, one under another: the words, each photo and each page. */
export function PublicPreview({ project, onShown }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, title, description, pdf } = project;
  const [enlarged, setEnlarged] = useState(-1);
  const all = publicPicturesOf(project, t);
  const large = all[enlarged];

  return (
    <Stack>
      <Text variant="title" heading={3}>
        {title}
      </Text>
      {description ? <Text muted>{description}</Text> : null}
      <Card flush style={styles.credit}>
        <Credit project={project} />
      </Card>
      {pdf && pdf.publicCopy !== 'ready' && (
        <Notice
          tone="warning"
          message={t(`projects.publish.pdf.${pdf.publicCopy}`, { limit: MAX_PUBLIC_PAGES })}
        />
      )}
      {all.map(({ key, id: fileId, page, label, width, height }, index) => (
        <Tappable
          key={key}
          aria-label={`${label}. ${t('projects.photos.enlarge')}`}
          onPress={() => setEnlarged(index)}
          style={styles.item}
        >
          <Text variant="caption" muted>
            {label}
          </Text>
          <ProjectPicture
            projectId={id}
            fileId={fileId}
            size={page ?? 'medium'}
            onShown={() => onShown(key)}
            contentFit="contain"
            style={[styles.picture, { aspectRatio: Math.min(Math.max(width / height, 0.5), 3) }]}
          />
        </Tappable>
      ))}
      {large && (
        <PhotoViewer
          projectId={id}
          fileId={large.id}
          size={large.page ?? 'full'}
          label={large.label}
          onStep={
            all.length > 1
              ? (step) => setEnlarged((enlarged + step + all.length) % all.length)
              : undefined
          }
          onClose={() => setEnlarged(-1)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  credit: { overflow: 'hidden' },
  item: { gap: space.xs },
  picture: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.small },
});
