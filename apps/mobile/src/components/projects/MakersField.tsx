import type { HubStudent } from '@makerspace/domain/students/schemas';
import { findSession } from '@makerspace/sync/offline-data';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentPicker } from '@/components/students/StudentPicker';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Inline } from '@/components/ui/Stack';
import { useActiveHub } from '@/hooks/useActiveHub';
import type { ProjectEditor } from '@/hooks/useProjectEditor';
import { useMakers } from '@/hooks/useProjects';
import { useOfflineStore } from '@/store/offline.store';

interface Props {
  editor: ProjectEditor;
}

/** The hub's children: first those chosen, and then the session's or else their classmates. */
function useCandidates(chosen: string[], sessionId: string | null): HubStudent[] {
  const offline = useOfflineStore();
  const active = useActiveHub();
  const session = findSession(offline, sessionId ?? '');
  const hub =
    offline.hubs.find(({ students }) => students.some(({ id }) => chosen.includes(id))) ??
    offline.hubs.find(({ hub }) => hub.id === (session?.hubId ?? active.hubId));
  const shared = offline.sessions.filter(({ roster }) => roster.some((id) => chosen.includes(id)));
  const near = new Set((session ? [session] : shared).flatMap(({ roster }) => roster));
  const rank = ({ id }: HubStudent): number => (chosen.includes(id) ? 0 : near.has(id) ? 1 : 2);
  return [...(hub?.students ?? [])].sort((a, b) => rank(a) - rank(b));
}

function MakersSheet({
  editor: { form, draft },
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const chosen = useMakers(draft.studentIds).map(({ id }) => id);
  // The order is that of the opening, so that no row moves under a finger.
  const [chosenAtFirst] = useState(chosen);
  return (
    <Sheet
      title={t('projects.makers.title')}
      subtitle={t('projects.makers.hint')}
      onClose={onClose}
      footer={<Button label={t('projects.makers.done')} onPress={onClose} />}
    >
      <StudentPicker
        students={useCandidates(chosenAtFirst, draft.sessionId)}
        value={chosen}
        onChange={(studentIds) => form.set({ studentIds })}
      />
    </Sheet>
  );
}

export function MakersField({ editor }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, form } = editor;
  const [isOpen, setIsOpen] = useState(draft.studentIds.length === 0);
  const open = (): void => setIsOpen(true);
  return (
    <>
      <Field label={t('projects.madeBy')} error={form.errors.studentIds}>
        <Inline>
          {useMakers(draft.studentIds).map(({ id, publicCode, avatarKey }) => (
            <Chip
              key={id}
              label={publicCode}
              leading={<Avatar avatarKey={avatarKey} size={32} />}
              onPress={open}
            />
          ))}
          <Chip label={t('projects.makers.choose')} icon="people-outline" onPress={open} />
        </Inline>
      </Field>
      {isOpen && <MakersSheet editor={editor} onClose={() => setIsOpen(false)} />}
    </>
  );
}
