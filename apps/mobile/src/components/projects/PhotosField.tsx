import { MAX_IMAGES } from '@makerspace/domain/projects/limits';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ProjectEditor } from '@/hooks/useProjectEditor';
import { errorText } from '@/lib/error-text';
import { imagesOf } from '@/lib/project-draft';
import type { LeftOut, PhotoSource } from '@/services/photos.service';

import { FileLine } from './FileLine';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

function explain({ unreadable, surplus }: LeftOut, t: TFunction): string {
  const lines: string[] = unreadable.map((name) =>
    t(/\.hei[cf]$/i.test(name) ? 'projects.photos.heic' : 'projects.photos.unreadable', { name }),
  );
  if (surplus) lines.push(t('projects.photos.surplus', { count: surplus }));
  return lines.join('\n');
}

export function PhotosField({ editor }: { editor: ProjectEditor }): ReactElement {
  const { t } = useTranslation();
  const { draft, saved, adding } = editor;
  const [problem, setProblem] = useState<string>();
  const images = imagesOf(draft, saved);

  function add(source: PhotoSource): Promise<void> {
    setProblem(undefined);
    return editor
      .addPhotos(source)
      .then((leftOut) => explain(leftOut, t), errorText)
      .then(setProblem);
  }

  // The buttons and their message come before the photos, which would push them out of view.
  return (
    <Card>
      <Text variant="strong" heading={2}>
        {t('projects.photos.counted', { number: images.length, total: MAX_IMAGES })}
      </Text>
      <Notice
        tone="amber"
        icon="eye-off"
        title={t('projects.photos.reminderTitle')}
        message={t('projects.photos.reminder')}
      />
      {images.length < MAX_IMAGES && (
        <Inline>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              grow
              label={t(`projects.photos.${source}`)}
              icon={icon}
              variant="secondary"
              loading={adding.includes(source)}
              disabled={adding.some((other) => other !== source && other !== 'pdf')}
              onPress={() => add(source)}
            />
          ))}
        </Inline>
      )}
      <Notice tone="danger" message={problem} />
      {images.map((image, index) => {
        const name = t('projects.photos.one', { number: index + 1 });
        return (
          <FileLine
            key={image.id}
            projectId={draft.projectId}
            file={image}
            title={index === 0 ? t('projects.photos.cover') : name}
          >
            {index > 0 && (
              <IconButton
                icon="star-outline"
                variant="plain"
                label={t('projects.photos.makeCover', { name })}
                onPress={() => editor.change({ coverId: image.id })}
              />
            )}
            <IconButton
              icon="trash-outline"
              variant="plain"
              label={t('projects.editor.remove', { name })}
              onPress={() => editor.removeFile(image.id)}
            />
          </FileLine>
        );
      })}
    </Card>
  );
}
