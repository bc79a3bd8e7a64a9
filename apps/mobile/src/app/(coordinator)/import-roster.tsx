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
import { useRosterImport } from '@/hooks/useRosterImport';

export default function ImportRosterScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const { shown, busy, error, pick, preview, confirm } = useRosterImport(hubId);
  const header = { title: t('hub.menu.roster'), subtitle: hubName };

  if (shown?.result.sheet) {
    return <ImportedRoster hubName={hubName} result={shown.result} sheet={shown.result.sheet} />;
  }

  const footer = (
    <>
      <FailureNotice error={error} />
      <Inline>
        <Button
          grow
          variant={shown ? 'secondary' : 'primary'}
          icon={shown ? undefined : 'folder-open-outline'}
          label={t(shown ? 'roster.chooseAnother' : 'roster.choose')}
          loading={busy === 'previewing'}
          disabled={busy === 'importing'}
          onPress={pick}
        />
        {shown && (
          <Button
            grow
            label={t('roster.import')}
            loading={busy === 'importing'}
            disabled={busy === 'previewing' || shown.result.created + shown.result.unchanged === 0}
            onPress={confirm}
          />
        )}
      </Inline>
    </>
  );
  // Each step has a key of its own, so that it starts at the top.
  return (
    <Screen key={shown ? 'preview' : 'guide'} {...header} footer={footer}>
      {shown ? <RosterPreview hubId={hubId} {...shown} onChange={preview} /> : <RosterGuide />}
    </Screen>
  );
}
