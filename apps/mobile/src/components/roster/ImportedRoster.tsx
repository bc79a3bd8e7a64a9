import type { RosterResult } from '@makerspace/domain/roster/schemas';
import { dayOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FileButtons } from '@/components/files/FileButtons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFileActions } from '@/hooks/useFileActions';
import { goBack } from '@/hooks/useGoBack';
import { useNow } from '@/hooks/useNow';
import { confirm } from '@/store/confirm.store';

import { RosterCounts, RosterRemarks } from './RosterFindings';

interface Props {
  hubName: string;
  result: RosterResult;
  /** The workbook, as base64. */
  sheet: string;
}

export function ImportedRoster({ hubName, result, sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const name = `${t('roster.fileName')} ${dayOf(useNow())} ${hubName}`;
  const source = { type: 'xlsx', name, base64: sheet } as const;
  const dirty = useFileActions(source).state.step !== 'saved';
  const leaveQuestion = useMemo(
    () => ({
      title: t('roster.leaveTitle'),
      message: t('roster.leaveMessage'),
      confirmLabel: t('roster.leave'),
      destructive: true,
    }),
    [t],
  );
  async function finish(): Promise<void> {
    if (!dirty || (await confirm(leaveQuestion))) goBack();
  }

  return (
    <Screen
      title={t('hub.menu.roster')}
      subtitle={hubName}
      dirty={dirty}
      leaveQuestion={leaveQuestion}
      footer={<Button variant="secondary" label={t('common.done')} onPress={finish} />}
    >
      <Notice tone="success" message={t('roster.imported')} />
      <Card>
        <Text variant="heading" heading={2}>
          {t('roster.keep')}
        </Text>
        <Text variant="small" muted>
          {t('roster.keepHint')}
        </Text>
        <FileButtons source={source} actions={['save']} labels={{ save: t('roster.saveSheet') }} />
      </Card>
      <RosterCounts result={result} />
      <Row
        icon="id-card-outline"
        title={t('hub.menu.idCards')}
        subtitle={t('hub.menu.hints.idCards')}
        onPress={() => router.push('/id-cards')}
      />
      <RosterRemarks result={result} />
    </Screen>
  );
}
