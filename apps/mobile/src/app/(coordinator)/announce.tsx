import {
  ANNOUNCEMENT_LIMITS,
  newAnnouncementSchema,
} from '@makerspace/domain/announcements/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Announcements } from '@/components/announcements/Announcements';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Toggle } from '@/components/ui/Toggle';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useAnnounce } from '@/hooks/useAnnouncements';
import { useForm } from '@/hooks/useForm';
import { offerToTell } from '@/hooks/useTexts';
import { toast } from '@/store/toast.store';

const wordsSchema = newAnnouncementSchema.omit({ hubId: true });

export default function AnnounceScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const announce = useAnnounce();
  const form = useForm(wordsSchema, { title: '', body: '', toFamilies: false });

  const send = (): Promise<void> =>
    form.submit(async (words) => {
      const told = await announce.mutateAsync({ ...words, hubId });
      form.reset();
      toast.success(t('staff.announce.sent'));
      offerToTell(told);
    });
  return (
    <Screen title={t('staff.announce.title')} subtitle={hubName} dirty={form.dirty}>
      <Card>
        <Input
          {...form.field('title')}
          label={t('staff.announce.subject')}
          limit={ANNOUNCEMENT_LIMITS.title}
        />
        <Input
          {...form.field('body')}
          multiline
          label={t('staff.announce.message')}
          hint={t('staff.announce.hint')}
          limit={ANNOUNCEMENT_LIMITS.body}
        />
        <Toggle
          {...form.field('toFamilies')}
          label={t('term.announce.toFamilies')}
          hint={t('term.announce.toFamiliesHint')}
        />
        <Notice tone="danger" message={form.failure} />
        <Button label={t('staff.announce.send')} icon="send" loading={form.busy} onPress={send} />
      </Card>
      <Announcements />
    </Screen>
  );
}
