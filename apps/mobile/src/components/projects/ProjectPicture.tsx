import { type ApiPath, pathOf } from '@makerspace/domain/api/address';
import { PICTURE_SIZES, type PictureSize } from '@makerspace/domain/projects/limits';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RatioStrut } from '@/components/ui/RatioStrut';
import { useOnline } from '@/hooks/useOnline';
import { usePicture } from '@/hooks/usePicture';
import { loadPicture } from '@/services/pictures.service';
import { colors } from '@/theme/colors';

type Fit = Pick<ImageProps, 'contentFit' | 'contentPosition'>;

export interface PictureAddress {
  projectId: string;
  fileId: string;
  /** A number asks for that page of a PDF's public copy. */
  size: PictureSize | number;
}

interface Props extends PictureAddress, Fit {
  /** Left out when the picture only decorates something that has a label. */
  label?: string;
  /** Called once it is there in the size asked for. It then loads even when out of view. */
  onShown?: () => void;
  style: StyleProp<ViewStyle>;
}

/** The size asked for, and then the smaller ones, which the device may have seen before. */
function pathsOf({ projectId: id, fileId, size }: PictureAddress): ApiPath[] {
  if (typeof size === 'number')
    return [
      pathOf('GET /projects/:id/files/:fileId/pages/:page', { params: { id, fileId, page: size } }),
    ];
  return PICTURE_SIZES.slice(0, PICTURE_SIZES.indexOf(size) + 1)
    .reverse()
    .map((size) =>
      pathOf('GET /projects/:id/files/:fileId/:size', { params: { id, fileId, size } }),
    );
}

interface AttemptProps extends Fit, Pick<Props, 'onShown'> {
  path: ApiPath;
  fallback: ReactElement;
  /** The fallback also shows while this loads. */
  isSlow: boolean;
}

function Attempt({ path, fallback, isSlow, onShown, ...fit }: AttemptProps): ReactElement {
  const source = usePicture(path, loadPicture);
  const [outcome, setOutcome] = useState<'shown' | 'failed'>();
  const hasFailed = source === null || outcome === 'failed';
  return (
    <>
      {(hasFailed || (isSlow && !outcome)) && fallback}
      {source && !hasFailed && (
        <Image
          source={source}
          accessibilityLabel=""
          loading={onShown ? 'eager' : 'lazy'}
          onLoad={() => {
            setOutcome('shown');
            onShown?.();
          }}
          onError={() => setOutcome('failed')}
          style={StyleSheet.absoluteFill}
          {...fit}
        />
      )}
    </>
  );
}

/** A stored picture. One that could not be fetched is tried again when the network returns. */
export function ProjectPicture({
  projectId,
  fileId,
  size,
  label,
  style,
  onShown,
  ...fit
}: Props): ReactElement {
  const isOnline = useOnline();
  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      testID="project-picture"
      style={[styles.frame, style]}
    >
      <RatioStrut frame={style} />
      {pathsOf({ projectId, fileId, size }).reduceRight(
        (fallback, path, index) => (
          <Attempt
            key={`${path} ${isOnline}`}
            path={path}
            fallback={fallback}
            isSlow={size === 'full' && index === 0}
            onShown={index === 0 ? onShown : undefined}
            {...fit}
          />
        ),
        <Icon name="image-outline" size={28} color={colors.text.muted} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
});
