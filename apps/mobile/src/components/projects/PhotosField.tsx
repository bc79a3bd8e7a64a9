import { MAX_IMAGES } from '@makerspace/domain/projects/limits';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ProjectEditor } from '@/hooks/useProjectEditor';
import { imagesOf } from '@/lib/project-draft';

import { FileLine, filePicture } from './FileLine';
import { ProjectPicture } from './ProjectPicture';

interface Props {
  editor: ProjectEditor;
  isPreparing: boolean;
  setIsPreparing: (isPreparing: boolean) => void;
}

export function PhotosField({ editor, isPreparing, setIsPreparing }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, progress, form } = editor;
  const [problem, setProblem] = useState<string>();
  const images = imagesOf(draft);

  async function add(): Promise<void> {
    setProblem(undefined);
    setIsPreparing(true);
    try {
      const { unreadable, surplus } = await editor.addPhotos();
      if (unreadable) setProblem(t('projects.photos.unreadable', { count: unreadable }));
      else if (surplus) setProblem(t('projects.photos.surplus', { count: surplus }));
    } catch {
      setProblem(t('projects.photos.unavailable'));
    } finally {
      setIsPreparing(false);
    }
  }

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
      {images.map((image, index) => {
        const name = t('projects.photos.one', { number: index + 1 });
        const picture = image.file ? (
          <Image
            source={image.file.uri}
            accessibilityLabel=""
            cachePolicy="none"
            style={filePicture}
          />
        ) : (
          <ProjectPicture projectId={draft.id} fileId={image.id} size="thumb" style={filePicture} />
        );
        return (
          <FileLine
            key={image.id}
            entry={image}
            title={index === 0 ? t('projects.photos.cover') : name}
            picture={picture}
            progress={progress}
          >
            {index > 0 && (
              <IconButton
                icon="star-outline"
                variant="plain"
                label={t('projects.photos.makeCover', { name })}
                disabled={form.busy}
                onPress={() => editor.change({ coverId: image.id })}
              />
            )}
            <IconButton
              icon="trash-outline"
              variant="plain"
              label={t('projects.editor.remove', { name })}
              disabled={form.busy}
              onPress={() => editor.removeFile(image.id)}
            />
          </FileLine>
        );
      })}
      <Notice tone="danger" message={problem} />
      {images.length < MAX_IMAGES && (
        <Button
          label={t('projects.photos.add')}
          icon="images-outline"
          variant="secondary"
          loading={isPreparing}
          disabled={form.busy}
          onPress={add}
        />
      )}
    </Card>
  );
}
