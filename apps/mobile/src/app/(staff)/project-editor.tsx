import type { Project } from '@makerspace/domain/projects/schemas';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { EditorScreen } from '@/components/projects/EditorScreen';
import { NoProjectScreen } from '@/components/projects/NoProjectScreen';
import { usePendingProjects, useProject } from '@/hooks/useProjects';
import { draftFrom, newDraft } from '@/lib/project-draft';
import { device } from '@/services/device.service';
import { onProjectSent } from '@/services/projects.service';

/** `id` names a stored project, and `draft` one that is being made, so that a reload finds it. */
type Params = { id?: string; draft?: string; studentId?: string; sessionId?: string };

export default function ProjectEditorScreen(): ReactElement {
  const { id, draft, studentId, sessionId } = useLocalSearchParams<Params>();
  const [projectId] = useState(() => id ?? draft ?? device.clock.newId());
  const [sent, setSent] = useState<Project>();
  useEffect(
    () => onProjectSent((project) => project.id === projectId && setSent(project)),
    [projectId],
  );

  const pending = usePendingProjects().find(({ item }) => item.projectId === projectId);
  const mayBeStored = id ?? sent ?? pending?.failure?.rejected;
  const query = useProject(mayBeStored ? projectId : undefined, studentId);
  const saved = query.data ?? sent;
  if (id && !saved && !pending) return <NoProjectScreen query={query} />;

  const start = saved
    ? draftFrom(saved)
    : newDraft(projectId, studentId ? [studentId] : [], sessionId ?? null);
  return <EditorScreen start={start} saved={saved} pending={pending} />;
}
