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
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { useLanguage } from '@/hooks/useLanguage';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

import { Gallery } from './Gallery';
import { ProjectPicture } from './ProjectPicture';

export function describePdf({ pages, bytes }: ProjectPdf, t: TFunction): string {
  return `${t('projects.pdf.pages', { count: pages })} · ${formatFileSize(bytes)}`;
}

function PdfCard({ project: { id, title, pdf } }: { project: Project }): ReactElement | null {
  const { t } = useTranslation();
  const cramped = useCramped();
  if (!pdf) return null;
  return (
    <Card>
      <View style={cramped ? styles.stacked : styles.line}>
        <ProjectPicture
          projectId={id}
          fileId={pdf.id}
          size="medium"
          label={t('projects.pdf.firstPage')}
          contentPosition="top"
          style={[
            styles.page,
            { aspectRatio: Math.min(Math.max(pdf.width / pdf.height, 0.7), 1.5) },
          ]}
        />
        <View style={styles.words}>
          <Text variant="strong" heading={3}>
            {t('projects.pdf.title')}
          </Text>
          <Text variant="small" muted>
            {describePdf(pdf, t)}
          </Text>
        </View>
      </View>
      <FileButtons
        source={{
          path: pathOf('GET /projects/:id/pdf', { params: { id } }),
          version: pdf.id,
          name: title,
          type: 'pdf',
        }}
        labels={{ save: t('projects.pdf.download') }}
      />
    </Card>
  );
}

/** The work, credited to the avatar: exactly what its public page would show. */
export function ProjectWork({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, description, student } = project;
  return (
    <Stack>
      <Card flush style={styles.hero}>
        <Gallery project={project} />
        <Stack gap="sm" style={styles.story}>
          <Text variant="title" heading={2}>
            {title}
          </Text>
          {description ? <Text muted>{description}</Text> : null}
        </Stack>
        <View style={[styles.line, styles.credit]}>
          <Avatar avatarKey={student.avatarKey} />
          <View style={styles.words}>
            <Text variant="caption" color={colors.teal[700]}>
              {t('projects.madeBy')}
            </Text>
            <Text variant="strong" color={colors.teal[700]}>
              {avatarName(student.avatarKey, language)}
            </Text>
          </View>
        </View>
      </Card>
      <PdfCard project={project} />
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
  page: { width: 84, borderWidth: 1, borderColor: colors.border, borderRadius: radius.small },
});
