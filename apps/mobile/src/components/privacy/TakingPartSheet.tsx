import type { ChildConsents } from '@makerspace/domain/privacy/schemas';
import { bestEffort } from '@makerspace/sync/best-effort';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { useLanguage } from '@/hooks/useLanguage';
import { useAnswerConsent } from '@/hooks/usePrivacy';
import { toast } from '@/store/toast.store';

import { ChildLine } from './ChildLine';
import { NoticeText } from './NoticeText';

interface Props {
  child: ChildConsents;
  onClose: () => void;
}

export function TakingPartSheet({ child, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const cramped = useCramped();
  const answer = useAnswerConsent(child.student.id, 'taking-part');
  const [reading, setReading] = useState(false);

  async function send(granted: boolean): Promise<void> {
    await answer.mutateAsync({ granted, language });
    onClose();
    if (!granted) toast.info(t('privacy.consent.refusalSent'));
  }

  const choices = (
    <Stack gap="sm">
      <FailureNotice error={answer.error} />
      {[true, false].map((granted) => (
        <Button
          key={String(granted)}
          variant={granted ? 'primary' : 'outline'}
          label={t(granted ? 'privacy.consent.agree' : 'privacy.consent.refuse')}
          loading={answer.isPending && answer.variables.granted === granted}
          disabled={answer.isPending && answer.variables.granted !== granted}
          onPress={() => bestEffort(send(granted))}
        />
      ))}
      <Button variant="ghost" label={t('privacy.consent.later')} onPress={onClose} />
    </Stack>
  );

  return (
    <Sheet title={t('privacy.consent.title')} onClose={onClose} footer={!cramped && choices}>
      <ChildLine
        student={child.student}
        subtitle={[...child.courseTitles, child.hubName].join('\n')}
      />
      <Text>{t('privacy.consent.question')}</Text>
      <Notice tone="brand" icon="shield-checkmark" message={t('privacy.consent.promise')} />
      {reading ? (
        <NoticeText level={3} />
      ) : (
        <Button
          variant="secondary"
          icon="document-text-outline"
          label={t('privacy.consent.read')}
          onPress={() => setReading(true)}
        />
      )}
      <Text variant="small" muted>
        {t('privacy.consent.ifRefused')}
      </Text>
      {cramped && choices}
    </Sheet>
  );
}
