import type { DataRequest } from '@makerspace/domain/privacy/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { personText } from '@/lib/audit-text';

interface Props {
  request: DataRequest;
  onAnswer: () => void;
  onErase: () => void;
}

/** Who asked, and what a coordinator can do about an open request. */
export function RequestActions({ request, onAnswer, onErase }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, student } = request;
  return (
    <>
      <Text variant="small" muted>
        {t(`privacy.requests.advice.${kind}`)}
      </Text>
      <Text variant="label" selectable>
        {t('privacy.requests.from', { who: personText(t, request) })}
      </Text>
      <Inline>
        {kind === 'erasure' ? (
          <Button grow variant="danger" label={t('privacy.erase.open')} onPress={onErase} />
        ) : (
          <Button
            grow
            variant="secondary"
            label={t('privacy.requests.openStudent')}
            onPress={() => router.push(`/student/${student.id}`)}
          />
        )}
        <Button
          grow
          variant="outline"
          label={t(kind === 'erasure' ? 'privacy.requests.decline' : 'privacy.requests.answer')}
          onPress={onAnswer}
        />
      </Inline>
    </>
  );
}
