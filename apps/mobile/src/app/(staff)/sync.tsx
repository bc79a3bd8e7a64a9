import type { MovableItem } from '@makerspace/sync/moving';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectDrafts } from '@/components/projects/PendingProjects';
import { MoveSheet } from '@/components/sync/MoveSheet';
import { SyncGroupCard } from '@/components/sync/SyncGroupCard';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { UnknownNotice } from '@/components/sync/UnknownNotice';
import { UnreadableNotice } from '@/components/sync/UnreadableNotice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSyncActions } from '@/hooks/useSyncActions';
import { useSyncGroups } from '@/hooks/useSyncGroups';

const MOST_URGENT_FIRST = [
  'attention',
  'draft',
  'superseded',
  'declined',
  'accepted',
  'held',
  'waiting',
] as const;

export default function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const groups = useSyncGroups();
  const { retry } = useSyncActions();
  // It is kept here, since a retry replaces the card that opened it.
  const [moving, setMoving] = useState<MovableItem>();
  return (
    <Screen title={t('sync.title')} onRefresh={retry}>
      <SyncSummary />
      <UnreadableNotice />
      <UnknownNotice />
      <ProjectDrafts />
      {MOST_URGENT_FIRST.map((status) => {
        const shown = groups.filter((group) => group.status === status);
        return (
          shown.length > 0 && (
            <Section key={status} title={t(`attendance.state.${status}`)}>
              {shown.map((group) => (
                <SyncGroupCard key={group.key} group={group} onMove={setMoving} />
              ))}
            </Section>
          )
        );
      })}
      {moving && <MoveSheet item={moving} onClose={() => setMoving(undefined)} />}
    </Screen>
  );
}
