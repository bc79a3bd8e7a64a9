import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, OnTeal } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';

import { type PictureAddress, ProjectPicture } from './ProjectPicture';

interface Props extends PictureAddress {
  label: string;
  /** Left out when there is no other photo. */
  onStep?: (step: 1 | -1) => void;
  onClose: () => void;
}

export function PhotoViewer({ onStep, onClose, ...picture }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={t('projects.photos.title')} onDismiss={onClose}>
      <OnTeal value>
        <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
          <View style={styles.bar}>
            <Text variant="strong" color={colors.text.inverse} aria-live="polite">
              {picture.label}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ProjectPicture {...picture} contentFit="contain" style={styles.photo} />
          {onStep && (
            <View style={styles.bar}>
              <IconButton
                icon="chevron-back"
                repeatable
                label={t('projects.photos.previous')}
                onPress={() => onStep(-1)}
              />
              <IconButton
                icon="chevron-forward"
                repeatable
                label={t('projects.photos.next')}
                onPress={() => onStep(1)}
              />
            </View>
          )}
        </View>
      </OnTeal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.teal[900] },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.lg,
  },
  photo: { flex: 1, backgroundColor: 'transparent' },
});
