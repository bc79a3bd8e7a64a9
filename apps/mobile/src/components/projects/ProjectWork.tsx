import { pathOf } from '@makerspace/domain/api/address';
import { avatarName } from '@makerspace/domain/avatars/names';
import { formatFileSize } from '@makerspace/domain/projects/file-size';
import type { Project, ProjectPdf } from '@makerspace/domain/projects/schemas';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileButtons } from '@/components/files/FileButtons';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { useLanguage } from '@/hooks/useLanguage';
import type { RemoteFile } from '@/lib/file-source';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

import { Gallery } from './Gallery';
import { ProjectPicture } from './ProjectPicture';

export function describePdf({ pages, bytes }: ProjectPdf, t: TFunction): string {
  return `${t('projects.pdf.pages', { count: pages })} · ${formatFileSize(bytes)}`;
}

/** It comes first, so that Open and Download need no scrolling on a small phone. */
function PdfCard({
  project: { id, title },
  pdf,
}: {
  project: Project;
  pdf: ProjectPdf;
}): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const copy = (query?: { copy: 'light' }): RemoteFile => ({
    path: pathOf('GET /projects/:id/pdf', { params: { id }, query }),
    version: pdf.id,
    name: title,
    type: 'pdf',
  });
  return (
    <Card>
      <View style={styles.line}>
        {!cramped && (
          <ProjectPicture
            projectId={id}
            fileId={pdf.id}
            size="thumb"
            label={t('projects.pdf.firstPage')}
            style={styles.page}
          />
        )}
        <View style={styles.words}>
          <Text variant="strong" heading={3}>
            {t('projects.pdf.title')}
          </Text>
          <Text variant="small" muted>
            {t('projects.pdf.pages', { count: pdf.pages })}
          </Text>
        </View>
      </View>
      <FileButtons
        source={copy()}
        light={pdf.lightBytes < pdf.bytes ? copy({ copy: 'light' }) : undefined}
        labels={{ save: t('projects.pdf.download', { size: formatFileSize(pdf.bytes) }) }}
      />
    </Card>
  );
}

export function Credit({ project: { avatarKeys } }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isGroup = avatarKeys.length > 1;
  return (
    <View style={[isGroup ? styles.stacked : styles.line, styles.credit]}>
      <Inline gap="xs">
        {avatarKeys.map((avatarKey, index) => (
          <Avatar key={index} avatarKey={avatarKey} />
        ))}
      </Inline>
      <View style={styles.words}>
        <Text variant="caption" color={colors.teal[700]}>
          {t(isGroup ? 'projects.madeTogether' : 'projects.madeBy')}
        </Text>
        <Text variant="strong" color={colors.teal[700]}>
          {avatarKeys.map((avatarKey) => avatarName(avatarKey, language)).join(', ')}
        </Text>
      </View>
    </View>
  );
}

/** The work, credited to its children's avatars. */
export function ProjectWork({ project }: { project: Project }): ReactElement {
  const { title, description, pdf } = project;
  return (
    <Stack>
      <Text variant="heading" heading={2}>
        {title}
      </Text>
      {pdf && <PdfCard project={project} pdf={pdf} />}
      <Card flush style={styles.hero}>
        <Gallery project={project} />
        {description ? (
          <Text muted style={styles.story}>
            {description}
          </Text>
        ) : null}
        <Credit project={project} />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden' },
  story: { padding: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  credit: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.teal[50],
  },
  stacked: { gap: space.sm },
  words: { flexShrink: 1 },
  page: {
    width: 56,
    aspectRatio: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.small,
  },
});
