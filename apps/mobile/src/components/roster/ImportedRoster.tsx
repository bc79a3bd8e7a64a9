import type { RosterResult } from '@makerspace/domain/roster/schemas';
import { dayOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileButtons } from '@/components/files/FileButtons';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';

import { RosterCounts, RosterRemarks } from './RosterFindings';

interface Props {
  hubName: string;
  result: RosterResult;
  /** The workbook, as base64. */
  sheet: string;
}

export function ImportedRoster({ hubName, result, sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const name = `${t('hub.roster.fileName')} ${dayOf(useNow())} ${hubName}`;
  return (
    <>
      <Notice tone="success" message={t('hub.roster.imported')} />
      <Card>
        <Text variant="heading" heading={2}>
          {t('hub.roster.keep')}
        </Text>
        <Text variant="small" muted>
          {t('hub.roster.keepHint')}
        </Text>
        <FileButtons
          source={{ type: 'xlsx', name, base64: sheet }}
          actions={['save']}
          labels={{ save: t('hub.roster.saveSheet') }}
        />
      </Card>
      <RosterCounts result={result} />
      <Row
        icon="id-card-outline"
        title={t('hub.menu.idCards')}
        subtitle={t('hub.menu.hints.idCards')}
        onPress={() => router.push('/id-cards')}
      />
      <RosterRemarks result={result} />
    </>
  );
}
