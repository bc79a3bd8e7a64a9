import { ApiError } from '@makerspace/sync/api-error';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferProgress } from '@/components/sync/TransferProgress';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ProjectEditor } from '@/hooks/useProjectEditor';
import { errorText } from '@/lib/error-text';
import { hasLostPdf } from '@/lib/project-draft';

/** What stands in the way of a save. Its cause may be scrolled out of view. */
function obstacleOf(
  { form, draft, saved, pending }: ProjectEditor,
  t: TFunction,
): string | undefined {
  const failure = pending?.failure;
  if (Object.keys(form.errors).length > 0) return t('projects.editor.invalid');
  if (draft.newFiles.some((file) => file.refusal)) return t('projects.errors.files_refused');
  if (hasLostPdf(draft, saved, failure)) return t('projects.errors.pdf_replaced');
  return form.failure ?? (failure?.problem && errorText(new ApiError(failure.problem)));
}

export function SaveBar({
  editor,
  onSave,
}: {
  editor: ProjectEditor;
  onSave: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="danger" message={obstacleOf(editor, t)} />
      <Button
        label={t('common.save')}
        loading={editor.form.busy}
        disabled={editor.adding.length > 0}
        onPress={onSave}
      />
    </>
  );
}

/** While the editor waits for a save to arrive, so that it can show the preview. */
export function SendingBar({
  editor,
  onLeave,
}: {
  editor: ProjectEditor;
  onLeave: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="small" aria-live="polite">
        {t('projects.editor.previewFollows')}
      </Text>
      <TransferProgress itemId={editor.pending?.item.id ?? ''} />
      <Inline>
        <Button grow label={t('common.cancel')} variant="outline" onPress={() => editor.change()} />
        <Button
          grow
          label={t('projects.editor.publishLater')}
          variant="secondary"
          onPress={onLeave}
        />
      </Inline>
    </>
  );
}
