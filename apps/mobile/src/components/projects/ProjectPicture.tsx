import { pathOf } from '@makerspace/domain/api/address';
import type { PictureSize } from '@makerspace/domain/projects/limits';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useOnline } from '@/hooks/useOnline';
import { prepareTransfer } from '@/services/api.service';
import { colors } from '@/theme/colors';

interface Props extends Pick<ImageProps, 'contentFit' | 'contentPosition'> {
  projectId: string;
  fileId: string;
  size: PictureSize;
  /** Left out when the picture only decorates something that has a label. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** A stored picture. One that could not be fetched is tried again when the network returns. */
export function ProjectPicture({
  projectId,
  fileId,
  size,
  label,
  style,
  ...fit
}: Props): ReactElement {
  const path = pathOf('GET /projects/:id/files/:fileId/:size', {
    params: { id: projectId, fileId, size },
  });
  const attempt = `${path} ${useOnline()}`;
  const [failed, setFailed] = useState<string>();
  // On the web, expo-image fetches again whenever it is given a new object.
  const source = useMemo(() => {
    const { url, headers } = prepareTransfer(path);
    return { uri: url, headers };
  }, [path]);

  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, style]}
    >
      {failed === attempt ? (
        <Icon name="image-outline" size={28} color={colors.text.muted} />
      ) : (
        <Image
          key={path}
          source={source}
          accessibilityLabel=""
          onError={() => setFailed(attempt)}
          style={StyleSheet.absoluteFill}
          {...fit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
});
