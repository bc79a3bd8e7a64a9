import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@makerspace/domain/projects/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Toggle } from '@/components/ui/Toggle';
import { useCanWake } from '@/hooks/useCanWake';
import { goBack } from '@/hooks/useGoBack';
import { useOnline } from '@/hooks/useOnline';
import { type EditorSubject, type ProjectEditor, useProjectEditor } from '@/hooks/useProjectEditor';
import { hasNewContent, isToBePublic, needsPreview } from '@/lib/project-draft';
import { confirmDiscard } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';
import { toast } from '@/store/toast.store';

import { MakersField } from './MakersField';
import { PdfField } from './PdfField';
import { PhotosField } from './PhotosField';
import { PublishSheet } from './PublishSheet';
import { SaveBar, SendingBar } from './SaveBar';

function PublicField({
  editor: { draft, saved, change },
}: {
  editor: ProjectEditor;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isPublic = isToBePublic(draft, saved);
  const mustBeChecked = needsPreview(draft, saved);
  return (
    <Card>
      <Toggle
        label={t('projects.editor.public')}
        hint={t('projects.editor.publicHint')}
        value={isPublic}
        onChange={(value) => change({ isPublic: value })}
      />
      {isPublic && saved?.isPublic && hasNewContent(draft) && (
        <Notice message={t('projects.editor.takesPageDown')} />
      )}
      {mustBeChecked && !isOnline && (
        <Notice tone="warning" message={t('projects.editor.publishOffline')} />
      )}
      {!isPublic && saved?.isPublic && (
        <Notice tone="warning" message={t('projects.editor.staysUp')} />
      )}
    </Card>
  );
}

export function EditorScreen(subject: EditorSubject): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const canWake = useCanWake();
  const editor = useProjectEditor(subject);
  const { form, draft, saved, pending } = editor;
  const [awaitsPreview, setAwaitsPreview] = useState(false);
  const isOnItsWay = pending?.isQueued && !pending.failure?.rejected;

  function leaveQueued(): void {
    toast.success(t(isOnline || canWake ? 'projects.editor.queued' : 'sync.savedOpenToSend'));
    goBack();
  }

  const save = (): Promise<void> =>
    editor.save(() =>
      isOnline && needsPreview(draft, saved) ? setAwaitsPreview(true) : leaveQueued(),
    );

  async function discard(): Promise<void> {
    if (!(await confirmDiscard())) return;
    setAwaitsPreview(false);
    await editor.discard().then(goBack, showFailure);
  }

  return (
    <Screen
      title={draft.base ? t('projects.editor.editTitle') : t('projects.editor.newTitle')}
      subtitle={pending?.isQueued === false ? t('projects.editor.draftKept') : undefined}
      footer={
        awaitsPreview && isOnItsWay ? (
          <SendingBar editor={editor} onLeave={leaveQueued} />
        ) : (
          <SaveBar editor={editor} onSave={save} />
        )
      }
    >
      <Card>
        <MakersField editor={editor} />
        <Input
          {...form.field('title')}
          label={t('projects.editor.name')}
          limit={MAX_TITLE_LENGTH}
        />
        <Input
          {...form.field('description')}
          label={t('projects.editor.description')}
          hint={t('projects.editor.descriptionHint')}
          limit={MAX_DESCRIPTION_LENGTH}
          multiline
        />
      </Card>
      <PhotosField editor={editor} />
      <PdfField editor={editor} />
      <PublicField editor={editor} />
      {pending && (
        <Button
          label={t('projects.editor.discard')}
          icon="trash-outline"
          variant="danger"
          onPress={discard}
        />
      )}
      {awaitsPreview && !pending && saved && <PublishSheet project={saved} onClose={goBack} />}
    </Screen>
  );
}
