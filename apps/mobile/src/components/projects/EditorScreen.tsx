import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@makerspace/domain/projects/limits';
import type { Portfolio, Project } from '@makerspace/domain/projects/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Toggle } from '@/components/ui/Toggle';
import { goBack } from '@/hooks/useGoBack';
import { useProjectEditor } from '@/hooks/useProjectEditor';
import { toast } from '@/store/toast.store';

import { PdfField } from './PdfField';
import { PhotosField } from './PhotosField';
import { PUBLICITY_LOOK } from './PublicityBadge';
import { PublishSheet } from './PublishSheet';
import { SaveBar } from './SaveBar';

interface Props {
  portfolio: Portfolio;
  /** Left out for a new project. */
  project: Project | undefined;
}

export function EditorScreen({ portfolio: { student, consent }, project }: Props): ReactElement {
  const { t } = useTranslation();
  const editor = useProjectEditor(student.id, project ?? null);
  const { form, draft } = editor;
  const [isPreparing, setIsPreparing] = useState(false);
  const [toReview, setToReview] = useState<Project>();

  function leave(message: string): void {
    setToReview(undefined);
    toast.success(message);
    goBack();
  }

  const save = (): Promise<void> =>
    editor.save((saved) =>
      draft.isPublic && !saved.isPublic ? setToReview(saved) : leave(t('common.saved')),
    );

  return (
    <Screen
      title={project ? t('projects.editor.editTitle') : t('projects.editor.newTitle')}
      subtitle={student.publicCode}
      dirty={editor.isDirty}
      footer={<SaveBar editor={editor} disabled={isPreparing} onSave={save} />}
    >
      <Card>
        <Input
          {...form.field('title')}
          label={t('projects.editor.name')}
          limit={MAX_TITLE_LENGTH}
          editable={!form.busy}
        />
        <Input
          {...form.field('description')}
          label={t('projects.editor.description')}
          hint={t('projects.editor.descriptionHint')}
          limit={MAX_DESCRIPTION_LENGTH}
          editable={!form.busy}
          multiline
        />
      </Card>
      <PhotosField editor={editor} isPreparing={isPreparing} setIsPreparing={setIsPreparing} />
      <PdfField editor={editor} />
      <Card>
        <Toggle
          label={t('projects.editor.public')}
          hint={t('projects.editor.publicHint')}
          value={draft.isPublic}
          disabled={form.busy}
          onChange={(isPublic) => editor.change({ isPublic })}
        />
        {draft.isPublic && consent !== 'granted' && (
          <Notice
            {...PUBLICITY_LOOK[consent]}
            title={t(`projects.publicity.${consent}`)}
            message={t(`projects.sharing.staff.${consent}`)}
          />
        )}
      </Card>
      {toReview && (
        <PublishSheet
          project={toReview}
          onPublished={() =>
            leave(
              consent === 'granted' ? t('projects.publish.live') : t('projects.publish.waiting'),
            )
          }
          onClose={() => {
            setToReview(undefined);
            editor.change({ isPublic: false });
            toast.info(t('projects.publish.keptPrivate'));
          }}
        />
      )}
    </Screen>
  );
}
