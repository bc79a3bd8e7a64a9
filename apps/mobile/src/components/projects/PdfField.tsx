import { formatFileSize } from '@makerspace/domain/projects/file-size';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ProjectEditor } from '@/hooks/useProjectEditor';
import { keptPdf, newPdfOf } from '@/lib/project-draft';

import { FileLine } from './FileLine';
import { describePdf } from './ProjectWork';

export function PdfField({ editor }: { editor: ProjectEditor }): ReactElement {
  const { t } = useTranslation();
  const { draft, saved, adding } = editor;
  const [failure, setFailure] = useState<unknown>();
  const newPdf = newPdfOf(draft);
  const stored = keptPdf(draft, saved);

  function choose(): void {
    setFailure(undefined);
    editor.choosePdf().catch(setFailure);
  }

  const line = (file: { id: string }, name: string, subtitle: string): ReactElement => (
    <FileLine projectId={draft.projectId} file={file} title={name} subtitle={subtitle}>
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={t('projects.editor.remove', { name })}
        onPress={() => editor.removeFile(file.id)}
      />
    </FileLine>
  );

  return (
    <Card>
      <Text variant="strong" heading={2}>
        {t('projects.pdf.title')}
      </Text>
      <Text variant="small" muted>
        {t('projects.pdf.hint')}
      </Text>
      {stored &&
        line(
          stored,
          t(newPdf ? 'projects.pdf.earlier' : 'projects.pdf.badge'),
          describePdf(stored, t),
        )}
      {newPdf && line(newPdf, newPdf.name, formatFileSize(newPdf.bytes))}
      <FailureNotice error={failure} />
      <Button
        label={stored || newPdf ? t('projects.pdf.replace') : t('projects.pdf.choose')}
        icon="document-attach-outline"
        variant="secondary"
        loading={adding.includes('pdf')}
        onPress={choose}
      />
    </Card>
  );
}
