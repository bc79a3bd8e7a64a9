// How the sync screen shows a project that is waiting to be sent.
import { formatFileSize } from '@makerspace/domain/projects/file-size';
import type { ProjectItem } from '@makerspace/sync/kinds/project';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useMakers } from '@/hooks/useProjects';
import { openDraft } from '@/store/navigation';
import { useQueueStore } from '@/store/queue.store';

import { NewFilePicture } from './FileLine';

interface Props {
  item: ProjectItem;
}

export function ProjectHeading({
  item,
}: {
  item: { title: string; studentIds?: string[] };
}): ReactElement {
  const codes = useMakers(item.studentIds ?? []).map(({ publicCode }) => publicCode);
  return (
    <Stack gap="xs">
      <Text variant="strong">{item.title}</Text>
      <Text variant="caption" muted>
        {codes.join(', ')}
      </Text>
    </Stack>
  );
}

export function OpenProject({ item }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      grow
      variant="secondary"
      label={t('projects.editor.editTitle')}
      onPress={() => openDraft(item)}
    />
  );
}

export function ProjectLine({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const failure = useQueueStore(({ failures }) => failures[item.id]);
  const { newFiles } = item;
  const refused = newFiles.find(({ id }) => id === failure?.problem?.fileId);
  const size = formatFileSize(newFiles.reduce((sum, { bytes }) => sum + bytes, 0));
  return (
    <>
      {refused ? (
        <Row
          flat
          title={
            refused.name || t('projects.photos.one', { number: newFiles.indexOf(refused) + 1 })
          }
          subtitle={t('projects.pending.refusedFile')}
          leading={<NewFilePicture file={refused} />}
        />
      ) : (
        <Text variant="small" muted>
          {newFiles.length
            ? t('projects.pending.files', { count: newFiles.length, size })
            : t('projects.pending.noFiles')}
        </Text>
      )}
      {failure?.rejected && (
        <Inline>
          <OpenProject item={item} />
        </Inline>
      )}
    </>
  );
}

export function RetractionLine(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="small" muted>
      {t('projects.pending.retraction')}
    </Text>
  );
}
