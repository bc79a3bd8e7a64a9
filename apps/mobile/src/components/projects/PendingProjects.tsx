import { ApiError } from '@makerspace/sync/api-error';
import type { ProjectItem } from '@makerspace/sync/kinds/project';
import { needsAttention } from '@makerspace/sync/queue-items';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_LOOK } from '@/components/sync/status-look';
import { TransferProgress } from '@/components/sync/TransferProgress';
import { Row } from '@/components/ui/Row';
import { usePendingProjects } from '@/hooks/useProjects';
import { errorText } from '@/lib/error-text';
import type { PendingProject } from '@/services/projects.service';

export function openPending({ base, projectId, studentIds: [studentId] }: ProjectItem): void {
  const params = base
    ? { id: projectId, studentId: base.studentIds[0] }
    : { draft: projectId, studentId };
  router.push({ pathname: '/project-editor', params });
}

function PendingRow({ item, isQueued, failure }: PendingProject): ReactElement {
  const { t } = useTranslation();
  const isStuck = failure && needsAttention(failure);
  const status = isQueued ? 'waiting' : 'unsaved';
  return (
    <Row
      {...(isStuck ? STATUS_LOOK.attention : STATUS_LOOK[status])}
      testID="pending-project"
      title={item.title || t('projects.editor.newTitle')}
      subtitle={
        isStuck
          ? t('projects.pending.attention', {
              reason: errorText(new ApiError(failure.problem ?? failure.lastError)),
            })
          : t(`projects.pending.${status}`)
      }
      onPress={() => openPending(item)}
    >
      <TransferProgress itemId={item.id} />
    </Row>
  );
}

/** Drafts and saves that are still on this device. A tap opens one in the editor. */
export function PendingProjects({ projects }: { projects: PendingProject[] }): ReactElement[] {
  return projects.map((project) => <PendingRow key={project.item.projectId} {...project} />);
}

/** The drafts that are not sent until their owner saves them. */
export function ProjectDrafts(): ReactElement {
  return <PendingProjects projects={usePendingProjects().filter(({ isQueued }) => !isQueued)} />;
}
