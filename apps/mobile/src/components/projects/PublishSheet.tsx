import type { Project } from '@makerspace/domain/projects/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Sheet } from '@/components/ui/Sheet';
import { useCramped } from '@/hooks/useCramped';
import { usePublishProject } from '@/hooks/useProjects';

import { ProjectWork } from './ProjectWork';

interface Props {
  project: Project;
  onPublished: () => void;
  onClose: () => void;
}

/** The only way that the app makes a project public. */
export function PublishSheet({ project, onPublished, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChecked, setIsChecked] = useState(false);
  const publish = usePublishProject(project.id);
  const cramped = useCramped();
  const confirmation = (
    <>
      <Checkbox label={t('projects.publish.checked')} value={isChecked} onChange={setIsChecked} />
      <FailureNotice error={publish.error} />
      <Button
        label={t('projects.publish.confirm')}
        icon="globe-outline"
        disabled={!isChecked}
        loading={publish.isPending}
        onPress={() => publish.mutate(undefined, { onSuccess: onPublished })}
      />
    </>
  );
  return (
    <Sheet
      title={t('projects.publish.title')}
      subtitle={t('projects.publish.hint')}
      onClose={onClose}
      footer={!cramped && confirmation}
    >
      <ProjectWork project={project} />
      {cramped && confirmation}
    </Sheet>
  );
}
