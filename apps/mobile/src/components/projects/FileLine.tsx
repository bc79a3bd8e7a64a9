import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/error-text';
import type { NewFile } from '@/lib/project-draft';
import type { UploadProgress } from '@/services/projects.service';
import { colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

interface Props {
  /** Without a `file`, it is already on the server. */
  entry: Partial<NewFile>;
  title: string;
  subtitle?: string;
  picture: ReactNode;
  progress: UploadProgress | null;
  /** Icon buttons. */
  children: ReactNode;
}

/** One of a project's files in the editor, with how far it has got. */
export function FileLine({
  entry,
  title,
  subtitle,
  picture,
  progress,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id, file, refusal } = entry;
  return (
    <Row
      flat
      title={title}
      subtitle={subtitle}
      leading={picture}
      trailing={<View style={styles.buttons}>{children}</View>}
      style={styles.row}
    >
      {progress && progress.fileId === id ? (
        <ProgressBar value={progress.fraction} label={title} />
      ) : refusal ? (
        <Text variant="caption" role="alert" color={colors.danger.text}>
          {errorText(refusal)}
        </Text>
      ) : (
        <Text variant="caption" color={file ? colors.warning.text : colors.success.text}>
          {file ? t('projects.editor.notSent') : t('projects.editor.sent')}
        </Text>
      )}
    </Row>
  );
}

export const filePicture = {
  width: 56,
  aspectRatio: 1,
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: radius.small,
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: space.xs },
  buttons: { flexDirection: 'row' },
});
