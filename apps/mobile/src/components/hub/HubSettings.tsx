import type { Hub } from '@makerspace/domain/hubs/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useChangeSettings } from '@/hooks/useHub';
import { colors } from '@/theme/colors';

import { HubDetailsSheet } from './HubDetailsSheet';

function PublicDetails({ stored }: { stored: Hub }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const change = useChangeSettings(stored.id);
  // A reply shows until the device's copy of the hub is next renewed.
  const [saved, setSaved] = useState<{ over: Hub; hub: Hub }>();
  const hub = saved?.over === stored ? saved.hub : stored;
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
          onSave={async (edits) => setSaved({ over: stored, hub: await change.mutateAsync(edits) })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

/** Key it by the stored setting, so that a saved choice shows only until the device has it too. */
export function HubSettings({ hub }: { hub: Hub }): ReactElement {
  const { t } = useTranslation();
  const change = useChangeSettings(hub.id);
  const { trainersSeeFeedback } = { ...hub, ...(!change.error && change.variables) };
  return (
    <>
      <PublicDetails stored={hub} />
      <Card>
        <Toggle
          label={t('hub.settings.feedback')}
          hint={t('hub.settings.feedbackHint')}
          value={trainersSeeFeedback}
          disabled={change.isPending}
          onChange={(value) => change.mutate({ trainersSeeFeedback: value })}
        />
        <FailureNotice error={change.error} />
      </Card>
    </>
  );
}
