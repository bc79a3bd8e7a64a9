import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverCount } from '@/components/covers/CoverCount';
import { HubChooser } from '@/components/hub/HubChooser';
import { HubMenu } from '@/components/hub/HubMenu';
import { HubSettings } from '@/components/hub/HubSettings';
import { ReviewNotices } from '@/components/reports/ReviewNotices';
import { AbsenteeCount } from '@/components/students/AbsenteeCount';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useHubDetails } from '@/hooks/useHub';

export default function HubScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const details = useHubDetails(hubId);
  return (
    <Screen tab title={t('common.tabs.hub')} subtitle={hubName} onRefresh={details.refetch}>
      <HubChooser />
      {details.data?.courses.length === 0 && (
        <Notice tone="amber" title={t('hub.menu.start')} message={t('hub.menu.startHint')} />
      )}
      <ReviewNotices />
      <CoverCount hubId={hubId} />
      <AbsenteeCount hubId={hubId} />
      <HubMenu />
      <Section title={t('hub.settings.title')}>
        <QueryView compact query={details}>
          {({ hub }) => <HubSettings key={hub.id} hub={hub} />}
        </QueryView>
      </Section>
    </Screen>
  );
}
