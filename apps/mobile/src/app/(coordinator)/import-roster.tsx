import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportedRoster } from '@/components/roster/ImportedRoster';
import { RosterGuide } from '@/components/roster/RosterGuide';
import { RosterPreview } from '@/components/roster/RosterPreview';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { useActiveHub } from '@/hooks/useActiveHub';
import { goBack } from '@/hooks/useGoBack';
import { useRosterImport } from '@/hooks/useRosterImport';

export default function ImportRosterScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const { shown, busy, error, pick, preview, confirm } = useRosterImport(hubId);
  const header = { title: t('hub.menu.roster'), subtitle: hubName };

  // Each step has a key of its own, so that it starts at the top.
  if (shown?.result.sheet) {
    const done = <Button variant="secondary" label={t('common.done')} onPress={goBack} />;
    return (
      <Screen key="imported" {...header} footer={done}>
        <ImportedRoster hubName={hubName} result={shown.result} sheet={shown.result.sheet} />
      </Screen>
    );
  }

  const footer = (
    <>
      <FailureNotice error={error} />
      <Inline>
        <Button
          grow
          variant={shown ? 'secondary' : 'primary'}
          icon={shown ? undefined : 'folder-open-outline'}
          label={t(shown ? 'hub.roster.chooseAnother' : 'hub.roster.choose')}
          loading={busy === 'previewing'}
          disabled={busy === 'importing'}
          onPress={pick}
        />
        {shown && (
          <Button
            grow
            label={t('hub.roster.import')}
            loading={busy === 'importing'}
            disabled={busy === 'previewing' || shown.result.created + shown.result.unchanged === 0}
            onPress={confirm}
          />
        )}
      </Inline>
    </>
  );
  return (
    <Screen key={shown ? 'preview' : 'guide'} {...header} footer={footer}>
      {shown ? <RosterPreview hubId={hubId} {...shown} onChange={preview} /> : <RosterGuide />}
    </Screen>
  );
}
