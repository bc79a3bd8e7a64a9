import type { Project } from '@makerspace/domain/projects/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

import { PhotoViewer } from './PhotoViewer';
import { ProjectPicture } from './ProjectPicture';

/** One photo large, which opens full screen, over thumbnails of them all. */
export function Gallery({ project }: { project: Project }): ReactElement | null {
  const { t } = useTranslation();
  const { id, images } = project;
  const [chosen, setChosen] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const index = Math.min(chosen, images.length - 1);
  const shown = images[index];
  if (!shown) return null;
  const describe = (place: number): string =>
    t('projects.photos.numbered', { number: place + 1, total: images.length });

  return (
    <View>
      <Tappable
        aria-label={`${describe(index)}. ${t('projects.photos.enlarge')}`}
        onPress={() => setIsEnlarged(true)}
      >
        <ProjectPicture
          projectId={id}
          fileId={shown.id}
          size="medium"
          contentFit="contain"
          style={styles.lead}
        />
      </Tappable>
      {images.length > 1 && (
        <View role="radiogroup" aria-label={t('projects.photos.title')} style={styles.strip}>
          {images.map((image, place) => (
            <Tappable
              key={image.id}
              role="radio"
              aria-checked={place === index}
              aria-label={describe(place)}
              onPress={() => setChosen(place)}
              style={[styles.choice, place === index && styles.chosen]}
            >
              <ProjectPicture
                projectId={id}
                fileId={image.id}
                size="thumb"
                style={styles.thumbnail}
              />
            </Tappable>
          ))}
        </View>
      )}
      {isEnlarged && (
        <PhotoViewer
          projectId={id}
          fileId={shown.id}
          size="full"
          label={describe(index)}
          onStep={
            images.length > 1
              ? (step) => setChosen((index + step + images.length) % images.length)
              : undefined
          }
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lead: { aspectRatio: 4 / 3 },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  choice: {
    width: '20%',
    maxWidth: 72,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.primary },
  thumbnail: { aspectRatio: 1, borderRadius: radius.small },
});
