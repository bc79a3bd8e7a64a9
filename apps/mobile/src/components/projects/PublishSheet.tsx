import { publicityOf } from '@makerspace/domain/projects/publicity';
import type { Project } from '@makerspace/domain/projects/schemas';
import type { ApiError } from '@makerspace/sync/api-error';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useCramped } from '@/hooks/useCramped';
import { usePublishProject } from '@/hooks/useProjects';
import { errorText } from '@/lib/error-text';
import { toast } from '@/store/toast.store';

import { publicPicturesOf, PublicPreview } from './PublicPreview';

interface Props {
  /** As the server last gave it, so that a colleague's change shows here. */
  project: Project;
  onClose: () => void;
}

/** The only way that the app makes a project public. What it says afterwards is the server's answer. */
export function PublishSheet({ project, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const publish = usePublishProject(project.id);
  const [checkedVersion, setCheckedVersion] = useState<string>();
  const [firstVersion] = useState(project.version);
  const isChecked = checkedVersion === project.version;
  const hasChanged = !isChecked && project.version !== firstVersion;
  const [shown, setShown] = useState<string[]>([]);
  const [attempt, setAttempt] = useState(0);
  const unseen = publicPicturesOf(project, t).filter(({ key }) => !shown.includes(key)).length;
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  // A request that got no answer may still have arrived.
  const explain = (error: ApiError): string =>
    error.status >= 400 && error.status < 500 ? errorText(error) : t('projects.publish.unknown');
  const tell = (state: Project): void =>
    toast[state.isPublic ? 'success' : 'info'](t(`projects.publish.outcome.${publicityOf(state)}`));

  function makePublic(): Promise<void> {
    return publish.mutateAsync(project.version).then(
      (published) => {
        tell(published);
        if (isOpen.current) onClose();
      },
      (error: ApiError) => {
        if (!isOpen.current) toast.error(explain(error));
      },
    );
  }

  function close(): void {
    if (!isOpen.current) return;
    if (publish.isIdle || project.isPublic) tell(project);
    else if (publish.error) toast.error(explain(publish.error));
    onClose();
  }

  const confirmation = (
    <>
      <Notice
        tone="danger"
        message={
          hasChanged
            ? t('projects.errors.preview_outdated')
            : publish.error && explain(publish.error)
        }
      />
      {unseen > 0 && (
        <Button
          label={t('projects.publish.unseen', { total: unseen })}
          icon="refresh"
          variant="ghost"
          onPress={() => setAttempt(attempt + 1)}
        />
      )}
      <Checkbox
        label={t('projects.publish.checked')}
        value={isChecked}
        disabled={unseen > 0 || project.pdf?.publicCopy === 'pending'}
        onChange={(value) => setCheckedVersion(value ? project.version : undefined)}
      />
      <Button
        label={t('projects.publish.confirm')}
        icon="globe-outline"
        disabled={!isChecked}
        loading={publish.isPending}
        onPress={makePublic}
      />
    </>
  );
  return (
    <Sheet
      title={t('projects.publish.title')}
      subtitle={t('projects.publish.hint')}
      onClose={close}
      footer={!cramped && confirmation}
    >
      <PublicPreview
        key={attempt}
        project={project}
        onShown={(key) => setShown((keys) => (keys.includes(key) ? keys : [...keys, key]))}
      />
      {cramped && confirmation}
    </Sheet>
  );
}
