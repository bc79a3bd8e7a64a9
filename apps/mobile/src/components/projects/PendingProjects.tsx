import { ApiError } from '@makerspace/sync/api-error';
import { needsAttention } from '@makerspace/sync/queue-items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_LOOK } from '@/components/sync/status-look';
import { TransferProgress } from '@/components/sync/TransferProgress';
import { Row } from '@/components/ui/Row';
import { usePendingProjects } from '@/hooks/useProjects';
import { errorText } from '@/lib/error-text';
import type { PendingProject } from '@/services/projects.service';
import { openDraft } from '@/store/navigation';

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
      onPress={() => openDraft(item)}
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
