import { ApiError } from '@makerspace/sync/api-error';
import type { NewFile } from '@makerspace/sync/kinds/project';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { usePicture } from '@/hooks/usePicture';
import { errorText } from '@/lib/error-text';
import { device } from '@/services/device.service';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

import { ProjectPicture } from './ProjectPicture';

function NewPhoto({ id }: { id: string }): ReactElement {
  const source = usePicture(id, device.queue.openFile);
  return <Image source={source} accessibilityLabel="" cachePolicy="none" style={styles.picture} />;
}

export function NewFilePicture({ file }: { file: Pick<NewFile, 'id' | 'kind'> }): ReactElement {
  return file.kind === 'pdf' ? (
    <IconTile icon="document-text" size={PICTURE} />
  ) : (
    <NewPhoto id={file.id} />
  );
}

interface Props {
  projectId: string;
  /** Without a `kind`, it is already on the server. */
  file: Partial<NewFile> & { id: string };
  title: string;
  subtitle?: string;
  /** Icon buttons. */
  children: ReactNode;
}

/** One of a project's files in the editor, with where it is. */
export function FileLine({
  projectId,
  file: { id, kind, refusal },
  children,
  ...words
}: Props): ReactElement {
  const { t } = useTranslation();
  const picture = kind ? (
    <NewFilePicture file={{ id, kind }} />
  ) : (
    <ProjectPicture projectId={projectId} fileId={id} size="thumb" style={styles.picture} />
  );
  return (
    <Row
      flat
      {...words}
      leading={picture}
      trailing={<View style={styles.buttons}>{children}</View>}
      style={styles.row}
    >
      {refusal ? (
        <Text variant="caption" role="alert" color={colors.danger.text}>
          {errorText(new ApiError(refusal))}
        </Text>
      ) : (
        <Text variant="caption" color={kind ? colors.warning.text : colors.success.text}>
          {kind ? t('projects.editor.notSent') : t('projects.editor.sent')}
        </Text>
      )}
    </Row>
  );
}

const PICTURE = 56;

const styles = StyleSheet.create({
  picture: {
    width: PICTURE,
    aspectRatio: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.small,
  },
  row: { paddingHorizontal: 0, paddingVertical: space.xs },
  buttons: { flexDirection: 'row' },
});
