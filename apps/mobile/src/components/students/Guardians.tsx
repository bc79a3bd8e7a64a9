import { formatPhone } from '@makerspace/domain/phone';
import { type Guardian, newGuardianSchema } from '@makerspace/domain/students/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PhoneInput } from '@/components/ui/PhoneInput';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useForm } from '@/hooks/useForm';
import { useGuardians, useLinkGuardian, useUnlinkGuardian } from '@/hooks/useStudents';
import { confirm } from '@/store/confirm.store';
import { colors } from '@/theme/colors';

interface Props {
  studentId: string;
}

const shownPhone = ({ phone }: Guardian): string => formatPhone(phone ?? '');

function LinkSheet({ studentId, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const link = useLinkGuardian(studentId);
  const form = useForm(newGuardianSchema, { phone: '' });
  return (
    <FormSheet
      title={t('hub.guardians.link')}
      action={t('hub.guardians.linkAction')}
      form={form}
      onSave={link.mutateAsync}
      onClose={onClose}
    >
      <PhoneInput
        label={t('hub.guardians.phone')}
        hint={t('hub.guardians.linkHint')}
        {...form.field('phone')}
      />
    </FormSheet>
  );
}

export function Guardians({ studentId }: Props): ReactElement {
  const { t } = useTranslation();
  const guardians = useGuardians(studentId);
  const unlink = useUnlinkGuardian(studentId);
  const [isLinking, setIsLinking] = useState(false);

  async function askToUnlink(guardian: Guardian): Promise<void> {
    const isConfirmed = await confirm({
      title: t('hub.guardians.unlinkNumber', { phone: shownPhone(guardian) }),
      message: t('hub.guardians.unlinkMessage'),
      confirmLabel: t('hub.guardians.unlink'),
      destructive: true,
    });
    if (isConfirmed) unlink.mutate(guardian.id);
  }

  return (
    <Section
      title={t('hub.guardians.title')}
      action={{ label: t('hub.guardians.link'), onPress: () => setIsLinking(true) }}
    >
      <QueryView
        compact
        query={guardians}
        empty={{ icon: 'call-outline', title: t('hub.guardians.empty') }}
      >
        {({ items }) =>
          items.map((guardian) => (
            <Row
              key={guardian.id}
              icon="call-outline"
              title={shownPhone(guardian)}
              trailing={
                <IconButton
                  icon="person-remove-outline"
                  color={colors.danger.text}
                  label={t('hub.guardians.unlinkNumber', { phone: shownPhone(guardian) })}
                  disabled={unlink.isPending}
                  onPress={() => askToUnlink(guardian)}
                />
              }
            />
          ))
        }
      </QueryView>
      <FailureNotice error={unlink.error} />
      {isLinking && <LinkSheet studentId={studentId} onClose={() => setIsLinking(false)} />}
    </Section>
  );
}
