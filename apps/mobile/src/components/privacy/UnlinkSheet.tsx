import type { Guardian } from '@makerspace/domain/students/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Choice } from '@/components/ui/Choice';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useUnlinkGuardian } from '@/hooks/useStudents';
import { personText } from '@/lib/audit-text';

const REASONS = ['left', 'wrongNumber'] as const;

interface Props {
  studentId: string;
  guardian: Guardian;
  onClose: () => void;
}

/** No reason is chosen beforehand: one drops a real refusal, and the other keeps a stranger's. */
export function UnlinkSheet({ studentId, guardian, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const unlink = useUnlinkGuardian(studentId, guardian.id);
  const form = useForm(
    z.object({ reason: z.string().pipe(z.enum(REASONS)) }),
    { reason: '' },
    { reason: t('privacy.unlink.choose') },
  );
  const chosen = REASONS.find((reason) => reason === form.values.reason);
  return (
    <FormSheet
      title={t('privacy.unlink.title')}
      subtitle={personText(t, guardian)}
      action={t('hub.guardians.unlink')}
      form={form}
      onSave={({ reason }) => unlink.mutateAsync({ wrongNumber: reason === 'wrongNumber' })}
      onClose={onClose}
    >
      <Choice<string>
        grow
        label={t('privacy.unlink.why')}
        options={REASONS.map((value) => ({ value, label: t(`privacy.unlink.${value}.label`) }))}
        {...form.field('reason')}
      />
      {chosen && <Notice tone="warning" message={t(`privacy.unlink.${chosen}.effect`)} />}
      <Text variant="small" muted>
        {t('hub.guardians.unlinkMessage')} {t('privacy.unlink.lapses')}
      </Text>
    </FormSheet>
  );
}
