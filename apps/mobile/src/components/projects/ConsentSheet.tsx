import type { Project } from '@makerspace/domain/projects/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePublicConsent } from '@/hooks/useProjects';
import { toast } from '@/store/toast.store';

interface Props {
  project: Project;
  /** Called only if the page is now public. Another guardian may have said no. */
  onGranted: () => Promise<void>;
  onClose: () => void;
}

export function ConsentSheet({ project, onGranted, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const answer = usePublicConsent(project.studentId);
  const agree = (): void =>
    answer.mutate(true, {
      async onSuccess({ consent }) {
        // iOS shows its share sheet from this one, which cannot close until that has.
        if (consent !== 'granted') toast.info(t('projects.sharing.otherRefused'));
        else if (project.othersAgreed) await onGranted();
        else toast.info(t('projects.sharing.group'));
        onClose();
      },
    });

  return (
    <Sheet
      title={t('projects.consent.title')}
      subtitle={project.student.publicCode}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={answer.error} />
          <Button label={t('projects.consent.agree')} loading={answer.isPending} onPress={agree} />
          <Button label={t('projects.consent.notNow')} variant="ghost" onPress={onClose} />
        </>
      }
    >
      <Stack gap="sm">
        <Notice
          tone="brand"
          icon="globe-outline"
          title={t('projects.consent.shownTitle')}
          message={t('projects.consent.shown')}
        />
        <Notice
          tone="success"
          icon="shield-checkmark"
          title={t('projects.consent.hiddenTitle')}
          message={t('projects.consent.hidden')}
        />
      </Stack>
      <Text variant="small" muted>
        {t('projects.consent.scope')}
      </Text>
    </Sheet>
  );
}
