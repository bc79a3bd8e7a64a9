import type { Project } from '@makerspace/domain/projects/schemas';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { EditorScreen } from '@/components/projects/EditorScreen';
import { NoProjectScreen } from '@/components/projects/NoProjectScreen';
import { usePendingProjects, useProject } from '@/hooks/useProjects';
import { draftFrom, newDraft } from '@/lib/project-draft';
import { device } from '@/services/device.service';
import { onProjectSent, type PendingProject } from '@/services/projects.service';

/** `id` names a stored project, and `draft` one that is being made, so that a reload finds it. */
type Params = { id?: string; draft?: string; studentId?: string; sessionId?: string };

export default function ProjectEditorScreen(): ReactElement {
  const { id, draft, studentId, sessionId } = useLocalSearchParams<Params>();
  const all = usePendingProjects();
  const find = (wanted?: string): PendingProject | undefined =>
    all.find(({ item }) => item.projectId === wanted);
  // An address from a browser's history may name a draft that has been sent, whose id is taken.
  const [projectId] = useState(() => id ?? find(draft)?.item.projectId ?? device.clock.newId());
  const pending = find(projectId);
  const isUnnamed = !id && !!pending && draft !== projectId;
  const navigation = useNavigation<{ setParams(params: Params): void }>();
  useEffect(() => {
    if (isUnnamed) navigation.setParams({ draft: projectId });
  }, [isUnnamed, navigation, projectId]);

  const [sent, setSent] = useState<Project>();
  useEffect(
    () => onProjectSent((project) => project.id === projectId && setSent(project)),
    [projectId],
  );
  // Another tab, or the service worker, may be the one that sends it.
  const [wasQueued, setWasQueued] = useState(false);
  if (pending?.isQueued && !wasQueued) setWasQueued(true);
  const mayBeStored = id ?? (pending ? pending.failure?.rejected : wasQueued);
  const query = useProject(mayBeStored ? projectId : undefined, studentId);
  const saved = query.data ?? sent;
  if (id && !saved && !pending) return <NoProjectScreen query={query} />;

  const start = saved
    ? draftFrom(saved)
    : newDraft(projectId, studentId ? [studentId] : [], sessionId ?? null);
  return <EditorScreen start={start} saved={saved} pending={pending} wasQueued={wasQueued} />;
}
