import { formatFileSize } from '@makerspace/domain/projects/file-size';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { ProjectEditor } from '@/hooks/useProjectEditor';
import { keptPdf } from '@/lib/project-draft';

import { FileLine, filePicture } from './FileLine';
import { ProjectPicture } from './ProjectPicture';
import { describePdf } from './ProjectWork';

export function PdfField({ editor }: { editor: ProjectEditor }): ReactElement {
  const { t } = useTranslation();
  const { draft, progress, form } = editor;
  const [failure, setFailure] = useState<unknown>();
  const { newPdf } = draft;
  const stored = keptPdf(draft);
  const storedName = newPdf ? t('projects.pdf.earlier') : t('projects.pdf.badge');

  function choose(): void {
    setFailure(undefined);
    editor.choosePdf().catch(setFailure);
  }

  const removeButton = (id: string, name: string): ReactElement => (
    <IconButton
      icon="trash-outline"
      variant="plain"
      label={t('projects.editor.remove', { name })}
      disabled={form.busy}
      onPress={() => editor.removeFile(id)}
    />
  );

  return (
    <Card>
      <Text variant="strong" heading={2}>
        {t('projects.pdf.title')}
      </Text>
      <Text variant="small" muted>
        {t('projects.pdf.hint')}
      </Text>
      {stored && (
        <FileLine
          entry={stored}
          title={storedName}
          subtitle={describePdf(stored, t)}
          picture={
            <ProjectPicture
              projectId={draft.id}
              fileId={stored.id}
              size="thumb"
              style={filePicture}
            />
          }
          progress={progress}
        >
          {removeButton(stored.id, storedName)}
        </FileLine>
      )}
      {newPdf && (
        <FileLine
          entry={newPdf}
          title={t('projects.pdf.chosen')}
          subtitle={newPdf.file.bytes ? formatFileSize(newPdf.file.bytes) : undefined}
          picture={<IconTile icon="document-text" size={filePicture.width} />}
          progress={progress}
        >
          {removeButton(newPdf.id, t('projects.pdf.chosen'))}
        </FileLine>
      )}
      <FailureNotice error={failure} />
      <Button
        label={stored || newPdf ? t('projects.pdf.replace') : t('projects.pdf.choose')}
        icon="document-attach-outline"
        variant="secondary"
        disabled={form.busy}
        onPress={choose}
      />
    </Card>
  );
}
