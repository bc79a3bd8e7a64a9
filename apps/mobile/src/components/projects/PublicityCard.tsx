import { publicityOf } from '@makerspace/domain/projects/publicity';
import type { Project } from '@makerspace/domain/projects/schemas';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { usePublicConsent } from '@/hooks/useProjects';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';
import { toast } from '@/store/toast.store';

import { PublicityBadge } from './PublicityBadge';

/** Who can see a project and why, with a guardian's way to take its page down. */
export function PublicityCard({
  project,
  isFamily,
}: {
  project: Project;
  isFamily: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const answer = usePublicConsent(project.studentId);
  const publicity = publicityOf(project);

  function explanation(): string {
    if (publicity === 'refused' && !project.takesPart) return t('projects.sharing.notTakingPart');
    if (publicity === 'refused' && isFamily && project.ownConsent !== false)
      return t('projects.sharing.otherRefused');
    if (publicity === 'group') return t('projects.sharing.group');
    return t(`projects.sharing.${isFamily ? 'family' : 'staff'}.${publicity}`);
  }

  async function withdraw(): Promise<void> {
    const isSure = await confirm({
      title: t('projects.consent.withdrawTitle'),
      message: t('projects.consent.withdrawMessage'),
      confirmLabel: t('projects.consent.withdraw'),
      destructive: true,
    });
    if (!isSure) return;
    answer.mutate(false, {
      onSuccess: () => toast.success(t('projects.consent.withdrawn')),
      onError: showFailure,
    });
  }

  return (
    <Card>
      <Inline>
        <PublicityBadge project={project} />
      </Inline>
      <Text variant="small" muted>
        {explanation()}
      </Text>
      {publicity === 'live' && (
        <Button
          label={t('projects.sharing.viewPage')}
          icon="open-outline"
          variant="secondary"
          onPress={() => openURL(`${project.publicUrl}?lang=${language}`).catch(showFailure)}
        />
      )}
      {isFamily && (project.consent === 'granted' || project.ownConsent) && (
        <Button
          label={t('projects.consent.withdraw')}
          variant="ghost"
          loading={answer.isPending}
          onPress={withdraw}
        />
      )}
    </Card>
  );
}
