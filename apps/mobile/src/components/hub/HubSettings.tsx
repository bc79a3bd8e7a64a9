import type { Hub } from '@makerspace/domain/hubs/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useChangeSettings } from '@/hooks/useHub';
import { useTextSetting } from '@/hooks/useTexts';
import { colors } from '@/theme/colors';

import { HubDetailsSheet } from './HubDetailsSheet';

function PublicDetails({ hub }: { hub: Hub }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const change = useChangeSettings(hub.id);
  return (
    <>
      <Row
        icon="business-outline"
        title={t('certificates.hub.edit')}
        subtitle={`${hub.name}, ${hub.district}`}
        onPress={() => setIsEditing(true)}
      >
        <Text variant="caption" color={hub.contact ? colors.text.secondary : colors.warning.text}>
          {hub.contact || t('certificates.hub.noContact')}
        </Text>
      </Row>
      {isEditing && (
        <HubDetailsSheet
          hub={hub}
          onSave={change.mutateAsync}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

interface SwitchProps {
  hub: Hub;
  name: 'trainersSeeFeedback' | 'absenceTexts';
  label: string;
  hint: string;
}

function SettingSwitch({ hub, name, ...words }: SwitchProps): ReactElement {
  const change = useChangeSettings(hub.id);
  const settings = { ...hub, ...(change.isPending && change.variables) };
  return (
    <Card>
      <Toggle
        {...words}
        value={settings[name]}
        disabled={change.isPending}
        onChange={(value) => change.mutate({ [name]: value })}
      />
      <FailureNotice error={change.error} />
    </Card>
  );
}

export function HubSettings({ hub }: { hub: Hub }): ReactElement {
  const { t } = useTranslation();
  const hasGateway = useTextSetting().data?.hasGateway;
  return (
    <>
      <PublicDetails hub={hub} />
      <SettingSwitch
        hub={hub}
        name="trainersSeeFeedback"
        label={t('hub.settings.feedback')}
        hint={t('hub.settings.feedbackHint')}
      />
      {hasGateway && (
        <SettingSwitch
          hub={hub}
          name="absenceTexts"
          label={t('followUp.texts.label')}
          hint={t('followUp.texts.hint')}
        />
      )}
    </>
  );
}
