import { publicityOf } from '@makerspace/domain/projects/publicity';
import type { Project } from '@makerspace/domain/projects/schemas';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { goBack } from '@/hooks/useGoBack';
import { useOnline } from '@/hooks/useOnline';
import { useDeleteProject, usePendingProjects } from '@/hooks/useProjects';
import { useShareLink } from '@/hooks/useShareLink';
import { discardDraft } from '@/services/projects.service';
import { confirm } from '@/store/confirm.store';
import { useSessionStore } from '@/store/session.store';
import { showFailure } from '@/store/show-failure';
import { toast } from '@/store/toast.store';

import { ConsentSheet } from './ConsentSheet';
import { PendingProjects } from './PendingProjects';
import { ProjectWork } from './ProjectWork';
import { PublicityCard } from './PublicityCard';
import { PublishSheet } from './PublishSheet';

function DeleteButton({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteProject(project.id);

  async function askThenDelete(): Promise<void> {
    const isSure = await confirm({
      title: t('projects.delete.title'),
      message: t(
        project.students.length > 1 ? 'projects.delete.groupMessage' : 'projects.delete.message',
      ),
      confirmLabel: t('projects.delete.confirm'),
      destructive: true,
    });
    if (!isSure) return;
    try {
      // The server's event can take this button off the screen first, so no callback would run.
      await deletion.mutateAsync();
      await discardDraft(project.id);
      toast.success(t('projects.delete.done'));
      goBack();
    } catch (error) {
      showFailure(error);
    }
  }

  return (
    <Button
      label={t('projects.delete.action')}
      icon="trash-outline"
      variant="danger"
      loading={deletion.isPending}
      onPress={askThenDelete}
    />
  );
}

export function ProjectDetail({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const isFamily = useSessionStore(({ activeRole }) => activeRole === 'parent');
  const [isAsking, setIsAsking] = useState(false);
  const [isPublishing, setIsPublishing] = useState(false);
  const pending = usePendingProjects().filter(
    ({ item }) => !isFamily && item.projectId === project.id,
  );
  const isOnline = useOnline();
  const shareLink = useShareLink();
  const share = (): Promise<void> => shareLink(project.publicUrl, project.title);
  const { id, studentId } = project;

  const publicity = publicityOf(project);
  const needsOwnConsent =
    publicity === 'waiting' ||
    (publicity === 'refused' && project.ownConsent === false && project.takesPart);
  const canShare = publicity === 'live' || (isFamily && needsOwnConsent);
  const canPublish = !isFamily && !project.isPublic;
  const footer = (canShare || !isFamily) && (
    <Inline>
      {!isFamily && (
        <Button
          label={t('common.edit')}
          icon="create-outline"
          variant={canShare || canPublish ? 'secondary' : 'primary'}
          grow
          onPress={() => router.push({ pathname: '/project-editor', params: { id, studentId } })}
        />
      )}
      {canPublish && (
        <Button
          label={t('projects.publish.start')}
          icon="globe-outline"
          grow
          onPress={() =>
            isOnline ? setIsPublishing(true) : toast.info(t('projects.editor.publishOffline'))
          }
        />
      )}
      {canShare && (
        <Button
          label={t('common.share')}
          icon="share-social-outline"
          grow
          onPress={publicity === 'live' ? share : () => setIsAsking(true)}
        />
      )}
    </Inline>
  );

  return (
    <Screen title={t('projects.title')} subtitle={project.student.publicCode} footer={footer}>
      <PendingProjects projects={pending} />
      <ProjectWork project={project} />
      <PublicityCard project={project} isFamily={isFamily} />
      {!isFamily && <DeleteButton project={project} />}
      {isPublishing && <PublishSheet project={project} onClose={() => setIsPublishing(false)} />}
      {isAsking && (
        <ConsentSheet project={project} onGranted={share} onClose={() => setIsAsking(false)} />
      )}
    </Screen>
  );
}
